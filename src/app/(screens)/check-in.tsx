export { CheckInScreen as default } from '@/screens/check-in/check-in-screen';
