import type { ReactNode } from 'react';

import { BeltField, StripesField } from '@/components/fields/belt-picker';
import { DateField } from '@/components/fields/date-field';
import { WeeklyGoalField } from '@/components/fields/weekly-goal-field';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/sheet/text-field';
import { createProfile } from '@/db/repositories/profiles';
import { FIRST_RANK } from '@/domain/belt';
import {
  DEFAULT_WEEKLY_GOAL,
  type ProfileSetup,
  profileSetupSchema,
} from '@/domain/records/profile';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useProfileState } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

import { createUniqueNameSchema } from './profile-rules';

export function AddChildScreen(): ReactNode {
  const today = useToday();
  const { profiles } = useProfileState();
  const form = useDraftForm<ProfileSetup>({
    draftKey: 'newChild',
    schema: profileSetupSchema.extend({ name: createUniqueNameSchema(profiles) }),
    initialValues: {
      name: '',
      ...FIRST_RANK,
      promotionDate: today,
      weeklyGoal: DEFAULT_WEEKLY_GOAL,
    },
    save: (transaction, setup) => createProfile(transaction, { ...setup, isChild: true }),
    onSaved: goBack,
  });
  const { values, errors, setValues } = form;

  return (
    <Sheet
      title="Add child"
      error={form.saveError}
      footer={<Button label="Save" isWide onPress={form.submit} />}
    >
      <DraftNotice form={form} />
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <RowCard>
        <BeltField
          belt={values.belt}
          stripes={values.stripes}
          isChild
          onChange={(belt) => setValues({ belt })}
        />
        <DateField
          label="Since"
          value={values.promotionDate}
          onChange={(promotionDate) => setValues({ promotionDate })}
        />
      </RowCard>
      <StripesField stripes={values.stripes} onChange={(stripes) => setValues({ stripes })} />
      <WeeklyGoalField
        weeklyGoal={values.weeklyGoal}
        onChange={(weeklyGoal) => setValues({ weeklyGoal })}
      />
    </Sheet>
  );
}
