export { MonthScreen as default } from '@/screens/sharing/month-screen';
