export { HealthScreen as default } from '@/screens/health/health-screen';
