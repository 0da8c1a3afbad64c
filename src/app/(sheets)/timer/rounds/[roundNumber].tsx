export { TimerRoundScreen as default } from '@/screens/timer/timer-round-screen';
