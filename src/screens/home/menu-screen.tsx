import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { ProBadge } from '@/components/sheet/pro-badge';
import { Sheet } from '@/components/sheet/sheet';
import { Touchable } from '@/components/touchable';
import { CORE_TECHNIQUES } from '@/content/core-techniques';
import { getMenuSummary } from '@/db/repositories/menu';
import { formatCount, formatHours } from '@/domain/format';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile } from '@/hooks/use-profiles';
import { colors, radii, sizes, spacing } from '@/theme';

import { ProfileCard } from './profile-card';

const PRO_ENTRIES = [
  { title: 'Competition', icon: Trophy, path: '/competition' },
  { title: 'Game plans', icon: Workflow, path: '/game-plans' },
  { title: 'Injuries', icon: Bandage, path: '/injuries' },
  { title: 'Issues', icon: Target, path: '/issues' },
  { title: 'Statistics', icon: ChartLine, path: '/statistics' },
];

type MenuTileProps = {
  title: string;
  subtitle: string | undefined;
  icon: LucideIcon;
  path: string;
};

function MenuTile({ title, subtitle, icon, path }: MenuTileProps): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(path)} style={styles.tile}>
      <Icon source={icon} color="accent" size={sizes.largeIcon} />
      <View>
        <AppText variant="row">{title}</AppText>
        <AppText variant="secondary">{subtitle ?? ' '}</AppText>
      </View>
    </Touchable>
  );
}

export function MenuScreen(): ReactNode {
  const profile = useActiveProfile();
  const summary = useDatabaseQuery(['menu', profile.id], (reader) =>
    getMenuSummary(reader, profile.id),
  );

  return (
    <Sheet title="Matside">
      <ProfileCard />
      <View style={styles.tiles}>
        <MenuTile
          title="Progress"
          icon={ChartNoAxesColumn}
          path="/progress"
          subtitle={summary && `${formatHours(summary.totalMinutes)} on the mat`}
        />
        <MenuTile
          title="Partners"
          icon={Users}
          path="/partners"
          subtitle={summary && formatCount(summary.partnerCount, 'partner')}
        />
        <MenuTile
          title="Techniques"
          icon={BookOpen}
          path="/techniques"
          subtitle={summary && `${summary.drilledCount} of ${CORE_TECHNIQUES.length} drilled`}
        />
        <MenuTile
          title="Notebook"
          icon={NotebookPen}
          path="/notebook"
          subtitle={summary && formatCount(summary.noteCount, 'note')}
        />
      </View>
      <RowCard>
        {PRO_ENTRIES.map(({ title, icon, path }) => (
          <ListRow
            key={path}
            title={title}
            icon={icon}
            trailing={<ProBadge />}
            onPress={() => router.navigate(path)}
          />
        ))}
        <ListRow title="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    minWidth: '46%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
