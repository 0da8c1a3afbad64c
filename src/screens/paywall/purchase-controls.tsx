import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/sheet/button';
import { Notice } from '@/components/sheet/notice';
import type { BillingPeriod } from '@/domain/entitlement';
import { useServices } from '@/hooks/app-context';

import { OfferPicker } from './offer-picker';
import { type StoreRequests, UNAVAILABLE_MESSAGE } from './use-store-requests';

/** The store's offers and the button that buys one, or the reason why there are none. */
export function PurchaseControls({ sendRequest, pendingKind }: StoreRequests): ReactNode {
  const { billing } = useServices();
  const [period, setPeriod] = useState<BillingPeriod>('year');
  const offersQuery = useQuery({
    queryKey: ['billingOffers'],
    queryFn: () => billing.listOffers(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const offers = offersQuery.data;

  if (!offers) {
    const isLoading = offersQuery.isFetching;
    return (
      <>
        {!isLoading && (
          <Notice tone="error" message="Prices did not load. Check your connection." />
        )}
        <Button
          label={isLoading ? 'Loading prices' : 'Try again'}
          isBusy={isLoading}
          onPress={() => void offersQuery.refetch()}
        />
      </>
    );
  }

  const offer = offers.find((candidate) => candidate.period === period) ?? offers[0];
  if (!offer) {
    return <Notice message={UNAVAILABLE_MESSAGE} />;
  }
  return (
    <>
      <OfferPicker
        offers={offers}
        selectedPeriod={offer.period}
        isDisabled={pendingKind !== null}
        onSelect={setPeriod}
      />
      <Button
        label="Subscribe"
        isBusy={pendingKind === 'purchase'}
        isDisabled={pendingKind !== null}
        onPress={() => sendRequest({ kind: 'purchase', period: offer.period })}
      />
      <AppText variant="caption" isCentered>
        {`Renews at ${offer.localizedPrice} a ${offer.period} until you cancel.`}
      </AppText>
    </>
  );
}
