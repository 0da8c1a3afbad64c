export { NewPartnerScreen as default } from '@/screens/partners/partner-form-screen';
