import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/sheet/list-row';
import { formatDate } from '@/domain/format';
import {
  formatBodyRegion,
  formatHealingStatus,
  formatSeverity,
  getCurrentSeverity,
} from '@/domain/injury';
import type { Injury } from '@/domain/records/injury';
import { useToday } from '@/hooks/use-today';
import { colors } from '@/theme';

import { getSeverityColor, RegionThumbnail } from './body-map';

export function getInjuryColor(injury: Injury): string {
  return injury.status === 'active' ? getSeverityColor(getCurrentSeverity(injury)) : colors.success;
}

export function InjuryRow({ injury }: { injury: Injury }): ReactNode {
  const today = useToday();
  const title = formatBodyRegion(injury.region);
  const detail =
    injury.status === 'active'
      ? formatSeverity(getCurrentSeverity(injury))
      : formatDate(injury.startDate, 'MMM yyyy');
  const subtitle = `${detail}, ${formatHealingStatus(injury, today)}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}`}
      leading={<RegionThumbnail region={injury.region} color={getInjuryColor(injury)} />}
      onPress={() => router.navigate(`/injuries/${injury.id}`)}
    />
  );
}
