export { TechniqueScreen as default } from '@/screens/techniques/technique-screen';
