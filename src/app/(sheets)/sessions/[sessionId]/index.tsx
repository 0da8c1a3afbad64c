export { SessionScreen as default } from '@/screens/sessions/session-screen';
