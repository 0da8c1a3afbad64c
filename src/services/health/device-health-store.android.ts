export { healthConnectStore as deviceHealthStore } from './health-connect-store';
