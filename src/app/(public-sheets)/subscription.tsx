export { SubscriptionScreen as default } from '@/screens/paywall/subscription-screen';
