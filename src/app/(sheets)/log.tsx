export { LogSessionScreen as default } from '@/screens/sessions/log-session-screen';
