import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/shell/app-root';

import { DevMenu } from './menu/dev-menu';
import { devServices } from './services';

function DevApp(): ReactNode {
  return (
    <AppRoot services={devServices}>
      <DevMenu />
    </AppRoot>
  );
}

registerRootComponent(DevApp);
