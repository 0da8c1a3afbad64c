export { RoundsScreen as default } from '@/screens/rounds/rounds-screen';
