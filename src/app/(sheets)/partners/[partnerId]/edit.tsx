export { EditPartnerScreen as default } from '@/screens/partners/partner-form-screen';
