export { PromotionScreen as default } from '@/screens/promotions/promotion-screen';
