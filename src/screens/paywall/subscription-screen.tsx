import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import type { Entitlement } from '@/domain/entitlement';
import { formatDate } from '@/domain/format';
import { toLocalDate } from '@/domain/local-date';
import { useEntitlement, useProAccess } from '@/hooks/use-pro-access';
import { useProfileState } from '@/hooks/use-profiles';
import { StatusDisplay } from '@/screens/account/status-display';

import { BenefitList } from './benefit-list';
import { PERIOD_LABELS } from './offer-picker';
import { useStoreRequests } from './use-store-requests';

function describePlan({ expiresAt }: Entitlement, isPro: boolean): string {
  if (expiresAt === null) {
    return 'Your log never locks';
  }
  return `${isPro ? 'Until' : 'Pro ended'} ${formatDate(toLocalDate(expiresAt))}`;
}

export function SubscriptionScreen(): ReactNode {
  const entitlement = useEntitlement();
  const isPro = useProAccess();
  const hasProfile = useProfileState().activeProfile !== null;
  const { sendRequest, pendingKind, notice } = useStoreRequests();
  const hasExpired = !isPro && entitlement.tier === 'pro';
  const periodLabel = isPro && entitlement.period ? PERIOD_LABELS[entitlement.period] : null;

  return (
    <Sheet
      title="Subscription"
      footer={
        <>
          <Button
            variant="secondary"
            label="Restore"
            isWide={isPro || !hasProfile}
            isBusy={pendingKind === 'restore'}
            onPress={() => sendRequest({ kind: 'restore' })}
          />
          {!isPro && hasProfile && (
            <Button
              label={hasExpired ? 'Renew' : 'See prices'}
              isWide
              onPress={() => router.push('/paywall')}
            />
          )}
        </>
      }
    >
      <StatusDisplay
        label={periodLabel ? `${periodLabel} plan` : 'Plan'}
        headline={isPro ? 'Pro' : 'Free'}
        detail={describePlan(entitlement, isPro)}
      />
      {notice && <Notice {...notice} />}
      {hasExpired && (
        <Notice message="What you added with Pro is read-only, and sync is paused until you renew." />
      )}
      <SectionLabel title={isPro ? 'Included' : 'With Pro'} />
      <Card>
        <BenefitList />
      </Card>
      {periodLabel && (
        <AppText variant="secondary" isCentered>
          Change or cancel the plan in the store where you bought it.
        </AppText>
      )}
    </Sheet>
  );
}
