export { TimerLogScreen as default } from '@/screens/timer/timer-log-screen';
