import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ActionMenu, type MenuAction } from '@/components/dialog/action-menu';
import { ConfirmDialog } from '@/components/dialog/confirm-dialog';
import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { useSnackbar } from '@/components/snackbar';
import { getTechniqueName } from '@/content/technique-catalog';
import { getClassSchedule } from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { formatRelativeDate, formatSessionTitle } from '@/domain/format';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { useClassTime } from '@/screens/check-in/use-class-time';
import { colors, fontFamilies, radii, spacing } from '@/theme';

import { CLASS_PAGE_SIZE, useClassList, useClassMutation } from './class-queries';
import { AccountButton, InstructorGate } from './instructor-gate';
import { InstructorPage, QueryFallback } from './instructor-page';

function openNewClass(): void {
  router.push('/instructor/new');
}

type ClassRowProps = { clubClass: ClubClass; onDelete: () => void };

function ClassRow({ clubClass, onDelete }: ClassRowProps): ReactNode {
  const { id: code, clubName, techniqueKeys } = clubClass;
  const isDesktop = useIsDesktop();
  const catalog = useTechniqueCatalog();
  const time = useClassTime(clubClass);
  const title = formatSessionTitle(clubClass);
  const actions: (MenuAction & Required<Pick<MenuAction, 'icon'>>)[] = [
    { label: 'Edit', icon: Pencil, onPress: () => router.push(`/instructor/${code}`) },
    { label: 'Duplicate', icon: Copy, onPress: () => router.push(`/instructor/new?copy=${code}`) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: onDelete },
  ];

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={title}
          subtitle={isDesktop ? `${time}, ${clubName}` : time}
          value={
            isDesktop ? techniqueKeys.map((key) => getTechniqueName(catalog, key)).join(', ') : ''
          }
          leading={
            <AppText variant="title" color="accent" style={styles.code}>
              {code}
            </AppText>
          }
          accessibilityLabel={`Show code ${code}: ${title}, ${time}`}
          hasChevron={false}
          onPress={() => router.push(`/class/${code}`)}
        />
      </View>
      {isDesktop ? (
        actions.map(({ label, icon, onPress }) => (
          <IconButton key={label} label={`${label} ${code}`} icon={icon} onPress={onPress} />
        ))
      ) : (
        <ActionMenu title={code} actions={actions} />
      )}
    </View>
  );
}

function ClassList({ uid }: { uid: string }): ReactNode {
  const today = useToday();
  const isDesktop = useIsDesktop();
  const showSnackbar = useSnackbar();
  const [maxCount, setMaxCount] = useState(CLASS_PAGE_SIZE);
  const [codeToDelete, setCodeToDelete] = useState<string | null>(null);
  const query = useClassList(uid, maxCount);
  const deletion = useClassMutation((classes, code: string) => classes.deleteClass(code));
  const dates = query.data?.map((clubClass) => getClassSchedule(clubClass).date) ?? [];

  function deleteClass(code: string): void {
    deletion.mutate(code, { onSuccess: () => showSnackbar({ message: `Class ${code} deleted` }) });
  }

  function renderClass({ item, index }: { item: ClubClass; index: number }): ReactElement {
    const date = dates[index] ?? today;
    const isFirst = dates[index - 1] !== date;
    return (
      <>
        {isFirst && (
          <View style={styles.dayHeader}>
            <SectionLabel title={formatRelativeDate(date, today)} />
          </View>
        )}
        <CardSlice isFirst={isFirst} isLast={dates[index + 1] !== date}>
          <ClassRow clubClass={item} onDelete={() => setCodeToDelete(item.id)} />
        </CardSlice>
      </>
    );
  }

  function renderContent(): ReactNode {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon={QrCode}
          title="No classes yet"
          message="Everyone who scans a class’s code gets a session with your notes."
          action={{ label: 'New class', onPress: openNewClass }}
        />
      );
    }
    return (
      <SheetList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={renderClass}
        onEndReached={() => dates.length === maxCount && setMaxCount(2 * maxCount)}
      />
    );
  }

  const newButton = dates.length > 0 && (
    <Button label="New class" icon={Plus} isWide={!isDesktop} onPress={openNewClass} />
  );
  return (
    <InstructorPage
      title="Classes"
      isScrollable={false}
      error={deletion.error?.message}
      actions={
        <>
          <AccountButton />
          {isDesktop && newButton}
        </>
      }
      footer={!isDesktop && newButton}
    >
      {renderContent()}
      {codeToDelete && (
        <ConfirmDialog
          title={`Delete class ${codeToDelete}?`}
          message="Its code stops working and cannot be used again. People who have checked in keep their sessions."
          confirmLabel="Delete class"
          isDestructive
          onConfirm={() => deleteClass(codeToDelete)}
          onClose={() => setCodeToDelete(null)}
        />
      )}
    </InstructorPage>
  );
}

export function ClassListScreen(): ReactNode {
  return <InstructorGate>{(uid) => <ClassList key={uid} uid={uid} />}</InstructorGate>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.lg },
  summary: { flex: 1 },
  dayHeader: { paddingVertical: spacing.md },
  code: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.display,
    fontFamily: fontFamilies.monospace,
    letterSpacing: spacing.xxs,
  },
});
