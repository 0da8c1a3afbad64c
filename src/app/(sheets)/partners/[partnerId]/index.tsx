export { PartnerScreen as default } from '@/screens/partners/partner-screen';
