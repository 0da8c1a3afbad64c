import { router, useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useRef } from 'react';

import { type Entitlement, FREE_ENTITLEMENT, hasProAccess } from '@/domain/entitlement';
import type { ProFeature } from '@/domain/pro-features';

import { useClockValue } from './use-today';

export const EntitlementContext = createContext<Entitlement>(FREE_ENTITLEMENT);

export function useEntitlement(): Entitlement {
  return use(EntitlementContext);
}

export function useProAccess(): boolean {
  const entitlement = useEntitlement();
  return useClockValue((now) => hasProAccess(entitlement, now));
}

export function openPaywall(feature: ProFeature): void {
  router.push({ pathname: '/paywall', params: { feature } });
}

type RunProAction = (feature: ProFeature, action: () => void) => void;

/**
 * Returns the gate for Pro actions. Without access it opens the paywall, and runs `action` if the
 * user returns to this screen with access.
 */
export function useProAction(): RunProAction {
  const isPro = useProAccess();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isPro) {
        action?.();
      }
    }, [isPro]),
  );

  return (feature, action) => {
    if (isPro) {
      action();
    } else {
      pendingAction.current = action;
      openPaywall(feature);
    }
  };
}
