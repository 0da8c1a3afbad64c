export { ClassListScreen as default } from '@/screens/instructor/class-list-screen';
