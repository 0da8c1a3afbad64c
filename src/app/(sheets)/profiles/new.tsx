export { AddChildScreen as default } from '@/screens/profiles/add-child-screen';
