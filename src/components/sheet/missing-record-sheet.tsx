import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from './empty-state';
import { goBack, Sheet } from './sheet';

/** For a route whose record was deleted, here or on another device. */
export function MissingRecordSheet({ title }: { title: string }): ReactNode {
  return (
    <Sheet title={title}>
      <EmptyState
        icon={SearchX}
        title={`This ${title.toLowerCase()} is not in your log`}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Sheet>
  );
}
