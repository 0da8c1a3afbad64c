import { router } from 'expo-router';

export function openNewPartner(): void {
  router.push('/partners/new');
}

export function openPartner(partnerId: string): void {
  router.push(`/partners/${partnerId}`);
}
