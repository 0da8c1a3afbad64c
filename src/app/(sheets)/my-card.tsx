export { MyCardScreen as default } from '@/screens/partners/my-card-screen';
