import { useFocusEffect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useCallback, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FullScreenLayout } from '@/components/full-screen-layout';
import { ProgressDots } from '@/components/progress-dots';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/sheet/button';
import { IconButton } from '@/components/sheet/icon-button';
import { createProfile } from '@/db/repositories/profiles';
import { FIRST_RANK } from '@/domain/belt';
import { nameSchema } from '@/domain/records/fields';
import {
  DEFAULT_WEEKLY_GOAL,
  type ProfileSetup,
  profileSetupSchema,
} from '@/domain/records/profile';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useToday } from '@/hooks/use-today';
import { spacing } from '@/theme';

import { BeltStep, GoalStep, NameStep, PromotionDateStep } from './onboarding-steps';

const STEPS = [
  { question: 'What is your name?', Content: NameStep },
  { question: 'What belt are you?', Content: BeltStep },
  { question: 'Since when?', Content: PromotionDateStep },
  { question: 'How often do you train?', Content: GoalStep },
] as const;

export function OnboardingScreen(): ReactNode {
  const today = useToday();
  const [stepIndex, setStepIndex] = useState(0);
  // `IndexScreen` shows Home once the profile exists.
  const form = useDraftForm<ProfileSetup>({
    draftKey: 'onboarding',
    schema: profileSetupSchema,
    initialValues: {
      name: '',
      ...FIRST_RANK,
      promotionDate: today,
      weeklyGoal: DEFAULT_WEEKLY_GOAL,
    },
    save: (transaction, setup) => createProfile(transaction, { ...setup, isChild: false }),
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(Math.max(0, stepIndex - 1));
        return stepIndex > 0;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  const { question, Content } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  function advanceStep(): void {
    // Submitting with an invalid name saves nothing and shows the field's error.
    if (isLastStep || !nameSchema.safeParse(form.values.name).success) {
      form.submit();
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <FullScreenLayout
      header={
        <ScreenHeader
          left={
            stepIndex > 0 && (
              <IconButton
                label="Back"
                icon={ChevronLeft}
                onPress={() => setStepIndex(stepIndex - 1)}
              />
            )
          }
        >
          <View accessible role="img" aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}>
            <ProgressDots totalCount={STEPS.length} doneCount={stepIndex} hasCurrent />
          </View>
        </ScreenHeader>
      }
      error={form.saveError}
      footer={
        <Button label={isLastStep ? 'Start my log' : 'Continue'} isWide onPress={advanceStep} />
      }
    >
      <AppText variant="question" role="heading" isCentered style={styles.question}>
        {question}
      </AppText>
      <Content form={form} onContinue={advanceStep} />
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({ question: { marginBottom: spacing.sm } });
