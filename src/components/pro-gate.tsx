import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';

import { PRO_FEATURE_LABELS, type ProFeature } from '@/domain/pro-features';
import { openPaywall, useProAccess } from '@/hooks/use-pro-access';

import { Notice } from './sheet/notice';
import { goBack, Sheet } from './sheet/sheet';

/** Tells a user without Pro access that the screen is read-only, and offers renewal. */
export function ReadOnlyNotice({ feature }: { feature: ProFeature }): ReactNode {
  const isPro = useProAccess();
  if (isPro) {
    return null;
  }
  return (
    <Notice
      message="Read-only without Matside Pro"
      action={{ label: 'Renew', onPress: () => openPaywall(feature) }}
    />
  );
}

/** Opens the paywall, and leaves the route if the user comes back without access. */
function PaywallRedirect({
  feature,
  children,
}: {
  feature: ProFeature;
  children: ReactNode;
}): ReactNode {
  const hasOpenedPaywall = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasOpenedPaywall.current) {
        goBack();
      } else {
        hasOpenedPaywall.current = true;
        openPaywall(feature);
      }
    }, [feature]),
  );
  return children;
}

type ProGateProps = {
  feature: ProFeature;
  /** Whether the feature has stored records; undefined while that is being read. */
  hasRecords: boolean | undefined;
  /** Shown beneath the paywall. Defaults to an empty sheet, so a panel must supply its own. */
  lockedView?: ReactNode;
  children: ReactNode;
};

/** Renders a Pro sheet for a user who has access or records to read, and else the paywall. */
export function ProGate({
  feature,
  hasRecords,
  lockedView = <Sheet title={PRO_FEATURE_LABELS[feature]} />,
  children,
}: ProGateProps): ReactNode {
  const isPro = useProAccess();
  if (isPro || hasRecords) {
    return children;
  }
  return hasRecords === false ? (
    <PaywallRedirect feature={feature}>{lockedView}</PaywallRedirect>
  ) : null;
}
