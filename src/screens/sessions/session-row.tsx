import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListRow } from '@/components/sheet/list-row';
import { getTechniqueName, type TechniqueCatalog } from '@/content/technique-catalog';
import type { SessionSummary } from '@/db/repositories/session-list';
import { formatCount, formatDate, formatSessionTitle, formatTaps } from '@/domain/format';
import { sizes } from '@/theme';

function describeSession(session: SessionSummary, catalog: TechniqueCatalog): string {
  if (session.roundCount > 0) {
    return `${formatCount(session.roundCount, 'round')}, ${formatTaps(session)}`;
  }
  const techniqueNames = session.techniqueKeys
    .map((key) => getTechniqueName(catalog, key))
    .join(', ');
  return techniqueNames || session.notesPreview.replace(/\s+/g, ' ');
}

export function SessionRow({
  session,
  catalog,
}: {
  session: SessionSummary;
  catalog: TechniqueCatalog;
}): ReactNode {
  const title = formatSessionTitle(session);
  return (
    <ListRow
      title={title}
      subtitle={describeSession(session, catalog)}
      accessibilityLabel={`${title}, ${formatDate(session.date, 'EEEE d MMMM yyyy')}, ${formatCount(session.durationMin, 'minute')}`}
      leading={
        <View style={styles.date}>
          <AppText variant="caption">{formatDate(session.date, 'EEE')}</AppText>
          <AppText variant="title">{formatDate(session.date, 'd')}</AppText>
        </View>
      }
      trailing={<AppText variant="row">{`${session.durationMin} min`}</AppText>}
      hasChevron={false}
      onPress={() => router.navigate(`/sessions/${session.id}`)}
    />
  );
}

const styles = StyleSheet.create({ date: { minWidth: sizes.dateColumn, alignItems: 'center' } });
