export { InjuryCheckInScreen as default } from '@/screens/injuries/injury-check-in-screen';
