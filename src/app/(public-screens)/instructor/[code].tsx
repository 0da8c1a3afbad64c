export { EditClassScreen as default } from '@/screens/instructor/class-form-screens';
