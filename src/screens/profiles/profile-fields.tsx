import { type ReactNode, useState } from 'react';

import { WeeklyGoalField } from '@/components/fields/weekly-goal-field';
import { TextField } from '@/components/sheet/text-field';
import { saveRecord } from '@/db/records';
import { type ProfileSummary, setWeeklyGoal } from '@/db/repositories/profiles';
import { useProfileState } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';

import { createUniqueNameSchema } from './profile-rules';

/** A profile's name and weekly goal. Each change is saved at once. */
export function ProfileFields({ profile }: { profile: ProfileSummary }): ReactNode {
  const write = useWrite();
  const { profiles } = useProfileState();
  // Null while the field is not being edited, so that it follows the stored name.
  const [typedName, setTypedName] = useState<string | null>(null);
  const [nameBeforeEdit, setNameBeforeEdit] = useState(profile.name);
  const nameSchema = createUniqueNameSchema(profiles.filter(({ id }) => id !== profile.id));
  const error =
    typedName === null ? undefined : nameSchema.safeParse(typedName).error?.issues[0]?.message;

  function changeName(text: string): void {
    const previousName = typedName === null ? profile.name : nameBeforeEdit;
    setNameBeforeEdit(previousName);
    setTypedName(text);
    // Clearing the field letter by letter must not leave its first letter as the stored name.
    const name = nameSchema.safeParse(text).success ? text : previousName;
    void write((transaction) => saveRecord(transaction, 'profiles', { ...profile, name }));
  }

  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        value={typedName ?? profile.name}
        error={error}
        onChangeText={changeName}
        onBlur={() => !error && setTypedName(null)}
      />
      <WeeklyGoalField
        weeklyGoal={profile.weeklyGoal}
        onChange={(weeklyGoal) =>
          void write((transaction) => setWeeklyGoal(transaction, profile.id, weeklyGoal))
        }
      />
    </>
  );
}
