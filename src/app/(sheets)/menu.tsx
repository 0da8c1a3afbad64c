export { MenuScreen as default } from '@/screens/home/menu-screen';
