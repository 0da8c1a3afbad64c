export { AddInjuryScreen as default } from '@/screens/injuries/injury-form';
