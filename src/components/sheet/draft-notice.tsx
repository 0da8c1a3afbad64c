import type { ReactNode } from 'react';

import { Notice } from './notice';

type DraftNoticeProps = { form: { isDraftRestored: boolean; discardDraft: () => void } };

export function DraftNotice({ form }: DraftNoticeProps): ReactNode {
  if (!form.isDraftRestored) {
    return null;
  }
  return (
    <Notice
      message="Unsaved changes restored"
      action={{ label: 'Discard', onPress: form.discardDraft }}
    />
  );
}
