export { healthKitStore as deviceHealthStore } from './healthkit-store';
