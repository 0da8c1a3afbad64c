export { RunningTimerScreen as default } from '@/screens/timer/running-timer-screen';
