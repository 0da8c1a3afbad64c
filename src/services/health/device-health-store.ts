import type { HealthStore } from './health-store';

/** A browser has no health store. */
export const deviceHealthStore: HealthStore | null = null;
