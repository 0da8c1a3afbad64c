import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ImageIcon from 'lucide-react-native/icons/image';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { getTechniqueName, type TechniqueCatalog } from '@/content/technique-catalog';
import type { NoteSummary } from '@/db/repositories/notes';
import { formatCount, formatDate } from '@/domain/format';
import { getNotePreview } from '@/domain/note-content';
import { spacing, typography } from '@/theme';

function NoteDetail({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View style={styles.detail}>
      <Icon source={icon} color="accent" size={typography.secondary.fontSize} />
      <AppText variant="caption" color="text" numberOfLines={1} style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

type NoteRowProps = { note: NoteSummary; catalog: TechniqueCatalog };

export function NoteRow({ note, catalog }: NoteRowProps): ReactNode {
  const { heading, excerpt } = getNotePreview(note.title, note.bodyPreview);
  const hasDetails = note.techniqueKey !== null || note.tags.length > 0 || note.photoCount > 0;
  return (
    <Touchable onPress={() => router.navigate(`/notebook/${note.id}`)} style={styles.row}>
      {note.isConflictedCopy && (
        <AppText variant="badge" color="accent">
          Conflicted copy
        </AppText>
      )}
      <View style={styles.header}>
        <AppText variant="row" numberOfLines={2} style={styles.heading}>
          {heading}
        </AppText>
        <AppText variant="caption">{formatDate(note.date, 'EEE d')}</AppText>
      </View>
      {excerpt ? (
        <AppText variant="secondary" numberOfLines={2}>
          {excerpt}
        </AppText>
      ) : null}
      {hasDetails && (
        <View style={styles.details}>
          {note.techniqueKey ? (
            <NoteDetail icon={BookOpen} text={getTechniqueName(catalog, note.techniqueKey)} />
          ) : null}
          {note.tags.length > 0 && <NoteDetail icon={Tag} text={note.tags.join(', ')} />}
          {note.photoCount > 0 && (
            <NoteDetail icon={ImageIcon} text={formatCount(note.photoCount, 'photo')} />
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  heading: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailText: { flexShrink: 1 },
});
