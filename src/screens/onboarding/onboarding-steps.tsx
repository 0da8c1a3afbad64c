import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { BeltPicker, StripesField } from '@/components/fields/belt-picker';
import { Calendar } from '@/components/fields/calendar';
import { WeeklyGoalField } from '@/components/fields/weekly-goal-field';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { ProgressDots } from '@/components/progress-dots';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import { TextField } from '@/components/sheet/text-field';
import { formatDate, formatRank } from '@/domain/format';
import type { ProfileSetup } from '@/domain/records/profile';
import { useServices } from '@/hooks/app-context';
import type { DraftForm } from '@/hooks/use-draft-form';
import { useToday } from '@/hooks/use-today';
import { spacing } from '@/theme';

type StepProps = { form: DraftForm<ProfileSetup>; onContinue: () => void };

export function NameStep({ form, onContinue }: StepProps): ReactNode {
  const { backendConfig } = useServices();
  return (
    <>
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={onContinue}
      />
      <DotMatrixDisplay isOnDark style={styles.display}>
        <DisplayText size="number">Matside</DisplayText>
        <DisplayText color="displaySecondary">Grappling training log</DisplayText>
        <View style={styles.belt}>
          <BeltBar belt={form.values.belt} stripes={form.values.stripes} size="large" />
        </View>
      </DotMatrixDisplay>
      <View style={styles.links}>
        {backendConfig && (
          <Button variant="link" label="Sign in" onPress={() => router.navigate('/sign-in')} />
        )}
        <Button
          variant="link"
          label="Restore a backup"
          onPress={() => router.navigate('/restore')}
        />
      </View>
    </>
  );
}

export function BeltStep({ form: { values, setValues } }: StepProps): ReactNode {
  return (
    <>
      <BeltPicker
        belt={values.belt}
        stripes={values.stripes}
        onChange={(belt) => setValues({ belt })}
      />
      <StripesField stripes={values.stripes} onChange={(stripes) => setValues({ stripes })} />
    </>
  );
}

export function PromotionDateStep({ form: { values, setValues } }: StepProps): ReactNode {
  const today = useToday();
  return (
    <>
      <Card>
        <BeltBar belt={values.belt} stripes={values.stripes} />
        <AppText
          variant="control"
          isCentered
        >{`${formatRank(values)} since ${formatDate(values.promotionDate)}`}</AppText>
      </Card>
      <Card style={styles.calendar}>
        <Calendar
          value={values.promotionDate}
          maxDate={today}
          onChange={(promotionDate) => setValues({ promotionDate })}
        />
      </Card>
    </>
  );
}

export function GoalStep({ form: { values, setValues } }: StepProps): ReactNode {
  return (
    <>
      <DotMatrixDisplay isOnDark aria-hidden style={styles.display}>
        <DisplayText size="clock">{values.weeklyGoal}</DisplayText>
        <DisplayText size="medium" color="displaySecondary">
          {values.weeklyGoal === 1 ? 'Session a week' : 'Sessions a week'}
        </DisplayText>
        <View style={styles.dots}>
          <ProgressDots totalCount={values.weeklyGoal} doneCount={values.weeklyGoal} />
        </View>
      </DotMatrixDisplay>
      <WeeklyGoalField
        weeklyGoal={values.weeklyGoal}
        onChange={(weeklyGoal) => setValues({ weeklyGoal })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xxl },
  belt: { alignSelf: 'stretch', marginTop: spacing.xxl },
  dots: { marginTop: spacing.xl },
  calendar: { paddingHorizontal: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
