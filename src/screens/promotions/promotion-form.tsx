import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { BeltField, StripesField } from '@/components/fields/belt-picker';
import { DateField } from '@/components/fields/date-field';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { IconButton } from '@/components/sheet/icon-button';
import { Notice } from '@/components/sheet/notice';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { saveRecord } from '@/db/records';
import { compareRanks } from '@/domain/belt';
import { formatDate, formatRank } from '@/domain/format';
import { findConflictingPromotion, isRankIncrease } from '@/domain/rank-history';
import { type Promotion, promotionSchema } from '@/domain/records/profile';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useDeleteWithUndo } from '@/hooks/use-write';

type PromotionFormProps = {
  initialValues: Promotion;
  isNew: boolean;
  isChild: boolean;
  /** The profile's stored promotions, oldest first. */
  promotions: readonly Promotion[];
};

function describeConflict(promotion: Promotion, other: Promotion): string {
  const fact = `${formatRank(other)} is recorded on ${formatDate(other.date)}`;
  return compareRanks(promotion, other) === 0
    ? `${fact} already.`
    : `${fact}, so the two are out of order. The latest date sets the current belt.`;
}

export function PromotionForm({
  initialValues,
  isNew,
  isChild,
  promotions,
}: PromotionFormProps): ReactNode {
  const deleteWithUndo = useDeleteWithUndo();
  const { profileId } = initialValues;

  function listOthers({ id }: Promotion): Promotion[] {
    return promotions.filter((promotion) => promotion.id !== id);
  }

  const form = useDraftForm<Promotion>({
    draftKey: isNew ? `newPromotion:${profileId}` : `promotion:${initialValues.id}`,
    schema: promotionSchema,
    initialValues,
    followsInitialValues: !isNew,
    save: (transaction, promotion) => saveRecord(transaction, 'promotions', promotion),
    onSaved(promotion) {
      goBack();
      if (isNew && isRankIncrease(promotion, listOthers(promotion))) {
        router.navigate({ pathname: '/promoted', params: { profileId } });
      }
    },
  });
  const { values, setValues } = form;
  const conflict = findConflictingPromotion(values, listOthers(values));

  function deletePromotion(): void {
    form.discardDraft();
    goBack();
    void deleteWithUndo('promotions', values.id, 'Promotion deleted');
  }

  return (
    <Sheet
      title={isNew ? 'Add promotion' : 'Edit promotion'}
      subtitle={useProfileLabel(profileId)}
      error={form.saveError}
      action={
        isNew ? undefined : (
          <IconButton label="Delete promotion" icon={Trash} onPress={deletePromotion} />
        )
      }
      footer={<Button label="Save" isWide onPress={form.submit} />}
    >
      <DraftNotice form={form} />
      <Card>
        <BeltBar belt={values.belt} stripes={values.stripes} />
        <AppText variant="title" isCentered>
          {formatRank(values)}
        </AppText>
      </Card>
      <RowCard>
        <BeltField
          belt={values.belt}
          stripes={values.stripes}
          isChild={isChild}
          onChange={(belt) => belt !== values.belt && setValues({ belt, stripes: 0 })}
        />
        <DateField label="Date" value={values.date} onChange={(date) => setValues({ date })} />
      </RowCard>
      <StripesField stripes={values.stripes} onChange={(stripes) => setValues({ stripes })} />
      {conflict && <Notice message={describeConflict(values, conflict)} />}
    </Sheet>
  );
}
