export { PromotedScreen as default } from '@/screens/promotions/promoted-screen';
