import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/sheet/list-row';
import { Touchable } from '@/components/touchable';
import { getTechniqueName, type TechniqueCatalog } from '@/content/technique-catalog';
import { type IssueEntry, TREND_DAY_COUNT } from '@/db/repositories/issues';
import { formatCount, formatDate } from '@/domain/format';
import { toLocalDate } from '@/domain/local-date';
import { colors, radii, sizes, spacing } from '@/theme';

function describeIssue({ issue, trend }: IssueEntry, catalog: TechniqueCatalog): string {
  const { recentCount, previousCount } = trend;
  if (recentCount + previousCount === 0) {
    return issue.techniqueKey
      ? getTechniqueName(catalog, issue.techniqueKey)
      : `Added ${formatDate(toLocalDate(issue.createdAt))}`;
  }
  const summary = `Caught ${formatCount(recentCount, 'time')} in ${TREND_DAY_COUNT} days`;
  if (recentCount === previousCount) {
    return `${summary}, as before`;
  }
  return `${summary}, ${recentCount < previousCount ? 'down' : 'up'} from ${previousCount}`;
}

type IssueRowProps = {
  entry: IssueEntry;
  catalog: TechniqueCatalog;
  onToggle: () => void;
  onOpen: () => void;
};

export function IssueRow({ entry, catalog, onToggle, onOpen }: IssueRowProps): ReactNode {
  const { text, status } = entry.issue;
  const isResolved = status === 'resolved';
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isResolved}
        aria-label={`Resolved: ${text}`}
        onPress={onToggle}
        style={styles.checkboxTarget}
      >
        <View style={[styles.checkbox, isResolved && styles.checked]}>
          {isResolved && <Icon source={Check} color="background" size={sizes.smallIcon} />}
        </View>
      </Touchable>
      <View style={styles.content}>
        <ListRow title={text} subtitle={describeIssue(entry, catalog)} onPress={onOpen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkboxTarget: { justifyContent: 'center', paddingLeft: spacing.lg },
  checkbox: {
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.secondaryText,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
  content: { flex: 1 },
});
