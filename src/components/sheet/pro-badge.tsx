import type { ReactNode } from 'react';

import { useProAccess } from '@/hooks/use-pro-access';

import { AppText } from '../app-text';

/** Marks a paid feature for a user without Pro access. */
export function ProBadge(): ReactNode {
  return useProAccess() ? null : (
    <AppText variant="badge" color="accent">
      Pro
    </AppText>
  );
}
