export { TimerSetupScreen as default } from '@/screens/timer/timer-setup-screen';
