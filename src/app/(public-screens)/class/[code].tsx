export { ClassCodeScreen as default } from '@/screens/instructor/class-code-screen';
