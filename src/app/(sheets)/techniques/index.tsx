export { GuideScreen as default } from '@/screens/techniques/guide-screen';
