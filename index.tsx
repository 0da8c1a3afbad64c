import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import type { BackendConfig } from '@/services/backend-config';
import { BILLING_WITHOUT_STORE } from '@/services/billing';
import { DEVICE_SERVICES } from '@/services/device-services';
import type { Services } from '@/services/services';
import { AppRoot } from '@/shell/app-root';
import { preloadRoutes } from '@/shell/route-context';

function readBackendConfig(): BackendConfig | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const functionsRegion = process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION ?? 'us-central1';
  return apiKey && projectId ? { apiKey, projectId, functionsRegion } : null;
}

const services: Services = {
  ...DEVICE_SERVICES,
  billing: BILLING_WITHOUT_STORE,
  mediaStore: null,
  backendConfig: readBackendConfig(),
  isSubscriptionRequired: Platform.OS === 'web',
};

/** Mounts once the app has started. A chunk that fails here loads when its route opens. */
function RoutePreloader(): ReactNode {
  useEffect(() => void preloadRoutes().catch(() => undefined), []);
  return null;
}

function App(): ReactNode {
  return (
    <AppRoot services={services}>
      <RoutePreloader />
    </AppRoot>
  );
}

registerRootComponent(App);
