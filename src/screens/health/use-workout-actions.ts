import { router } from 'expo-router';

import { useSnackbar } from '@/components/snackbar';
import {
  getWorkoutSessionValues,
  saveWorkoutSession,
  updateSessionHealth,
} from '@/db/repositories/health';
import { sessionSchema } from '@/domain/records/session';
import { getWorkoutMinutes, getWorkoutSessionId, type MeasuredWorkout } from '@/domain/workout';
import { useWrite } from '@/hooks/use-write';
import { playHaptic } from '@/services/haptics';

type WorkoutActions = {
  /** Logs `workout` at once, or opens the form when its duration is outside a session's limits. */
  logWorkout: (workout: MeasuredWorkout) => Promise<void>;
  attachWorkout: (workout: MeasuredWorkout, sessionId: string) => Promise<void>;
};

export function useWorkoutActions(profileId: string): WorkoutActions {
  const write = useWrite();
  const showSnackbar = useSnackbar();

  function confirmSave(message: string, label: string, path: string): void {
    playHaptic('success');
    showSnackbar({ message, action: { label, onPress: () => router.push(path) } });
  }

  return {
    async logWorkout(workout) {
      if (!sessionSchema.shape.durationMin.safeParse(getWorkoutMinutes(workout)).success) {
        router.navigate(`/health/${workout.id}`);
        return;
      }
      const isSaved = await write(async (transaction) =>
        saveWorkoutSession(
          transaction,
          await getWorkoutSessionValues(transaction, profileId, workout),
        ),
      );
      if (isSaved) {
        confirmSave('Session logged', 'Edit', `/sessions/${getWorkoutSessionId(workout.id)}/edit`);
      }
    },
    async attachWorkout({ id, heartRate }, sessionId) {
      const changes = { healthWorkoutId: id, ...heartRate };
      if (await write((transaction) => updateSessionHealth(transaction, sessionId, changes))) {
        confirmSave('Workout attached', 'View', `/sessions/${sessionId}`);
      }
    },
  };
}
