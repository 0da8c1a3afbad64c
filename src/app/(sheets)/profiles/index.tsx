export { ProfilesScreen as default } from '@/screens/profiles/profiles-screen';
