import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Circle from 'lucide-react-native/icons/circle';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { FullScreenLayout } from '@/components/full-screen-layout';
import { Icon } from '@/components/icon';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { goBack } from '@/components/sheet/sheet';
import { getTechniqueName } from '@/content/technique-catalog';
import { CHECK_IN_PROFILE_IDS, type ClassScan } from '@/db/repositories/check-ins';
import { getClassSchedule } from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { formatDate, formatRelativeDate, formatSessionTitle } from '@/domain/format';
import { useLocalValue } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileState } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { StatusDisplay } from '@/screens/account/status-display';
import { spacing } from '@/theme';

import { useClassTime } from './use-class-time';

const NO_BREAK_SPACE = '\u00A0';

function ClassDisplay({ clubClass }: { clubClass: ClubClass }): ReactNode {
  const day = formatRelativeDate(getClassSchedule(clubClass).date, useToday());
  const time = useClassTime(clubClass);
  return (
    <DotMatrixDisplay isOnDark accessible style={styles.display}>
      <DisplayText color="displaySecondary" numberOfLines={3}>
        {clubClass.clubName}
      </DisplayText>
      <DisplayText size="large" numberOfLines={2}>
        {formatSessionTitle(clubClass).replace('open mat', `open${NO_BREAK_SPACE}mat`)}
      </DisplayText>
      <View style={styles.displayRow}>
        <DisplayText>{day}</DisplayText>
        <DisplayText>{time}</DisplayText>
      </View>
    </DotMatrixDisplay>
  );
}

function ClassNotes({ clubClass }: { clubClass: ClubClass }): ReactNode {
  const catalog = useTechniqueCatalog();
  const { instructorNotes, techniqueKeys } = clubClass;
  if (instructorNotes === '' && techniqueKeys.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="From the instructor" />
      <Card>
        {techniqueKeys.length > 0 && (
          <AppText variant="row">
            {techniqueKeys.map((key) => getTechniqueName(catalog, key)).join(', ')}
          </AppText>
        )}
        {instructorNotes !== '' && <AppText color="secondaryText">{instructorNotes}</AppText>}
      </Card>
    </>
  );
}

/** Starts with the profiles of the last check-in, or else the active one. */
function useProfileSelection(): [string[], (profileId: string) => void] {
  const { profiles } = useProfileState();
  const activeProfileId = useActiveProfile().id;
  const lastIds = useLocalValue(CHECK_IN_PROFILE_IDS);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  const profileIds = profiles.map(({ id }) => id);
  const defaultIds = lastIds?.some((id) => profileIds.includes(id)) ? lastIds : [activeProfileId];
  const selectedIds = profileIds.filter((id) => (chosenIds ?? defaultIds).includes(id));

  function toggleProfile(profileId: string): void {
    const otherIds = selectedIds.filter((id) => id !== profileId);
    setChosenIds(selectedIds.includes(profileId) ? otherIds : [...otherIds, profileId]);
  }
  return [selectedIds, toggleProfile];
}

type ConfirmStepProps = {
  scan: ClassScan;
  error: string | undefined;
  onConfirm: (profileIds: string[]) => void;
  onBack: () => void;
};

/** Shows the scanned class, and asks who is training. */
export function ConfirmStep({ scan, error, onConfirm, onBack }: ConfirmStepProps): ReactNode {
  const { code, clubClass } = scan;
  const { profiles } = useProfileState();
  const [selectedIds, toggleProfile] = useProfileSelection();
  const today = useToday();
  const classDate = clubClass ? getClassSchedule(clubClass).date : today;

  const people = selectedIds.length > 1 ? ` ${selectedIds.length} people` : '';
  const day = classDate === today ? '' : ` for ${formatDate(classDate, 'EEE d MMM')}`;

  return (
    <FullScreenLayout
      header={
        <ScreenHeader
          title="Check in"
          left={<IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
          right={<IconButton label="Close" icon={X} onPress={goBack} />}
        />
      }
      error={error}
      contentStyle={profiles.length === 1 && styles.centered}
      footer={
        <Button
          label={`Check in${people}${day}`}
          isWide
          isDisabled={selectedIds.length === 0}
          onPress={() => onConfirm(selectedIds)}
        />
      }
    >
      {clubClass ? (
        <ClassDisplay clubClass={clubClass} />
      ) : (
        <StatusDisplay
          label="No connection"
          headline={code}
          detail="The class is added once you are online"
        />
      )}
      {classDate !== today && (
        <Notice
          message={`This class is not today’s. The session is dated ${formatDate(classDate, 'EEEE d MMMM yyyy')}.`}
        />
      )}
      {profiles.length > 1 && (
        <>
          <SectionLabel title="Who is training" />
          <RowCard>
            {profiles.map(({ id, name, belt, stripes }) => (
              <ListRow
                key={id}
                title={name}
                accessibilityLabel={name}
                leading={<BeltBar belt={belt} stripes={stripes} size="small" />}
                trailing={
                  !selectedIds.includes(id) && <Icon source={Circle} color="secondaryText" />
                }
                isSelected={selectedIds.includes(id)}
                onPress={() => toggleProfile(id)}
              />
            ))}
          </RowCard>
        </>
      )}
      {clubClass && <ClassNotes clubClass={clubClass} />}
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  display: { flexGrow: 0, gap: spacing.md, padding: spacing.xl },
  displayRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
