export { EditInjuryScreen as default } from '@/screens/injuries/injury-form';
