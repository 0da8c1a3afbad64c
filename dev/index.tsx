import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/shell/app-root';

import { DevMenu } from './menu/dev-menu';
import { devServices, fakeMediaStore } from './services';
import { FakeMediaPurge } from './stand-ins/fake-media-purge';

function DevApp(): ReactNode {
  return (
    <AppRoot services={devServices}>
      <DevMenu />
      <FakeMediaPurge store={fakeMediaStore} />
    </AppRoot>
  );
}

registerRootComponent(DevApp);
