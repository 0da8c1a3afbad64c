export { ProfileScreen as default } from '@/screens/profiles/profile-screen';
