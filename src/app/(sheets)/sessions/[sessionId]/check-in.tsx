export { CheckedInSessionScreen as default } from '@/screens/check-in/checked-in-session-screen';
