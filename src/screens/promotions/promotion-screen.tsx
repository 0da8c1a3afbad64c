import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { Sheet } from '@/components/sheet/sheet';
import { getNextRank } from '@/domain/rank-history';
import { useServices } from '@/hooks/app-context';
import { useToday } from '@/hooks/use-today';

import { PromotionForm } from './promotion-form';
import { useRankHistory } from './use-rank-history';

/** The `promotionId` "new" adds a promotion. */
export function PromotionScreen(): ReactNode {
  const { promotionId } = useLocalSearchParams<{ promotionId: string }>();
  const { profile, history } = useRankHistory();
  const today = useToday();
  const [newId] = useState(useServices().createId);

  if (!history) {
    return <Sheet title="Promotion" />;
  }
  const isNew = promotionId === 'new';
  const promotions = history.periods.map(({ promotion }) => promotion);
  const initialValues = isNew
    ? { id: newId, profileId: profile.id, date: today, ...getNextRank(profile, profile.isChild) }
    : promotions.find(({ id }) => id === promotionId);
  if (!initialValues) {
    return <MissingRecordSheet title="Promotion" />;
  }
  return (
    <PromotionForm
      initialValues={initialValues}
      isNew={isNew}
      isChild={profile.isChild}
      promotions={promotions}
    />
  );
}
