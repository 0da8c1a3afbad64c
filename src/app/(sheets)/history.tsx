export { HistoryScreen as default } from '@/screens/sessions/history-screen';
