import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Menu from 'lucide-react-native/icons/menu';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { BeltBar } from '@/components/belt-bar';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import {
  PanelCenterButton,
  PanelIconButton,
  PanelPrimaryButton,
  PanelSideButton,
  PanelSlot,
} from '@/components/panel/panel-buttons';
import { PanelLayout } from '@/components/panel/panel-layout';
import { ProgressDots } from '@/components/progress-dots';
import { Touchable } from '@/components/touchable';
import { getHomeSummary } from '@/db/repositories/home';
import { formatRank } from '@/domain/format';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileState } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { CheckInBanner } from '@/screens/check-in/check-in-notices';
import { usePendingCheckIns } from '@/screens/check-in/use-pending-check-ins';
import { WorkoutBanner } from '@/screens/health/workout-banner';
import { TimerBanner } from '@/screens/timer/timer-banner';
import { spacing } from '@/theme';

import { LastSessionBanner } from './last-session-banner';
import { WeekSummary } from './week-summary';

export function HomeScreen(): ReactNode {
  const profile = useActiveProfile();
  const { profiles } = useProfileState();
  const today = useToday();
  const [pendingCheckIn] = usePendingCheckIns();
  const summary = useDatabaseQuery(['home', profile.id, today], (reader) =>
    getHomeSummary(reader, profile.id, today),
  );

  const sessionCount = summary?.sessionCount ?? 0;
  const goalProgress = `${sessionCount} of ${profile.weeklyGoal} this week`;

  return (
    <PanelLayout
      topControls={
        <>
          <PanelIconButton label="Menu" icon={Menu} onPress={() => router.navigate('/menu')} />
          <PanelCenterButton
            label={`Progress, ${goalProgress}`}
            onPress={() => router.navigate('/progress')}
          >
            <PanelSlot>
              <ProgressDots
                totalCount={profile.weeklyGoal}
                doneCount={sessionCount}
                hasCurrent
                isOnPanel
              />
            </PanelSlot>
          </PanelCenterButton>
          <PanelIconButton
            label="History"
            icon={History}
            onPress={() => router.navigate('/history')}
          />
        </>
      }
      caption={profiles.length > 1 ? `${profile.name}: ${goalProgress}` : goalProgress}
      belt={
        <Touchable
          aria-label={`Promotions, ${formatRank(profile)}`}
          hitSlop={spacing.sm}
          onPress={() => router.navigate('/promotions')}
        >
          <BeltBar belt={profile.belt} stripes={profile.stripes} size="large" />
        </Touchable>
      }
      bottomControls={
        <>
          <PanelSideButton label="Timer" icon={Timer} onPress={() => router.navigate('/timer')} />
          <PanelPrimaryButton label="Log" onPress={() => router.navigate('/log')} />
          <PanelSideButton
            label="Check in"
            icon={ScanLine}
            onPress={() => router.navigate('/check-in')}
          />
        </>
      }
    >
      <DotMatrixDisplay>
        {summary && (
          <>
            <WeekSummary summary={summary} today={today} />
            <TimerBanner>
              {pendingCheckIn ? (
                <CheckInBanner checkIn={pendingCheckIn} />
              ) : (
                <WorkoutBanner>
                  <LastSessionBanner session={summary.lastSession} today={today} />
                </WorkoutBanner>
              )}
            </TimerBanner>
          </>
        )}
      </DotMatrixDisplay>
    </PanelLayout>
  );
}
