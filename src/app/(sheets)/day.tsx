export { DayScreen as default } from '@/screens/progress/day-screen';
