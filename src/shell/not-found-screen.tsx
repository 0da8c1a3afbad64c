import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { FullScreenLayout } from '@/components/full-screen-layout';
import { EmptyState } from '@/components/sheet/empty-state';

export function NotFoundScreen(): ReactNode {
  return (
    <FullScreenLayout>
      <EmptyState
        icon={SearchX}
        title="Nothing is at this address"
        action={{ label: 'Open Matside', onPress: () => router.dismissTo('/') }}
      />
    </FullScreenLayout>
  );
}
