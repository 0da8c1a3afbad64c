export { LogWorkoutScreen as default } from '@/screens/health/log-workout-screen';
