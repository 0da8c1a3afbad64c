import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog/dialog';
import { Card, RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import type { ImportPreview } from '@/db/repositories/session-import';
import type { RowProblem } from '@/domain/csv/session-rows';
import { formatDate, formatNumber, formatSessionTitle, formatTimeOfDay } from '@/domain/format';
import type { Session } from '@/domain/records/session';
import { use24HourClock } from '@/hooks/use-24-hour-clock';
import { spacing } from '@/theme';

const VISIBLE_ROW_COUNT = 3;

function ProblemRow({ rowNumber, reason }: RowProblem): ReactNode {
  return (
    <View style={styles.problem}>
      <AppText variant="row">{`Row ${rowNumber}`}</AppText>
      <AppText variant="secondary">{reason}</AppText>
    </View>
  );
}

function NewSessionRow(session: Session): ReactNode {
  const start = formatTimeOfDay(session.startMinute, use24HourClock());
  return (
    <ListRow
      title={formatSessionTitle(session)}
      subtitle={`${formatDate(session.date, 'EEE d MMM yyyy')}, ${start}`}
      value={`${session.durationMin} min`}
    />
  );
}

type PreviewListProps<Item> = {
  title: string;
  items: readonly Item[];
  Row: (item: Item) => ReactNode;
};

/** The first rows of `items`, and all of them in a dialog. */
function PreviewList<Item extends object>({
  title,
  items,
  Row,
}: PreviewListProps<Item>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={title} />
      <RowCard>
        {items.slice(0, VISIBLE_ROW_COUNT).map((item, index) => (
          <Row key={index} {...item} />
        ))}
        {items.length > VISIBLE_ROW_COUNT && (
          <ListRow
            title={`Show all ${formatNumber(items.length)}`}
            onPress={() => setIsOpen(true)}
          />
        )}
      </RowCard>
      {isOpen && (
        <Dialog title={title} isScrollable={false} onClose={() => setIsOpen(false)}>
          <SheetList
            data={items}
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
                <Row {...item} />
              </CardSlice>
            )}
          />
        </Dialog>
      )}
    </>
  );
}

export function ImportSummary({ rows, newSessions, problems }: ImportPreview): ReactNode {
  return (
    <>
      <Card>
        <StatisticsRow
          statistics={[
            { label: 'New', value: formatNumber(newSessions.length) },
            { label: 'Already logged', value: formatNumber(rows.length - newSessions.length) },
            { label: 'Unreadable', value: formatNumber(problems.length) },
          ]}
        />
      </Card>
      <PreviewList title="Unreadable rows" items={problems} Row={ProblemRow} />
      <PreviewList title="New sessions" items={newSessions} Row={NewSessionRow} />
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
