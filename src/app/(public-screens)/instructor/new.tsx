export { NewClassScreen as default } from '@/screens/instructor/class-form-screens';
