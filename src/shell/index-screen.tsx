import type { ReactNode } from 'react';

import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useLogAccess } from '@/hooks/use-log-access';
import { useProfileState } from '@/hooks/use-profiles';
import { HomeScreen } from '@/screens/home/home-screen';
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen';
import { DesktopOverview } from '@/screens/web/desktop-overview';
import { LandingScreen } from '@/screens/web/landing-screen';

/** The screen at `/`. On a desktop, `WindowLayout` draws Home's panel beside it. */
export function IndexScreen(): ReactNode {
  const access = useLogAccess();
  const hasProfile = useProfileState().activeProfile !== null;
  const isDesktop = useIsDesktop();
  if (access !== 'open') {
    return <LandingScreen access={access} />;
  }
  if (!hasProfile) {
    return <OnboardingScreen />;
  }
  return isDesktop ? <DesktopOverview /> : <HomeScreen />;
}
