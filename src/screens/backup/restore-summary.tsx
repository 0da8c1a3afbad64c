import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card, RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { SwitchRow } from '@/components/sheet/switch-row';
import { formatCount, formatDate } from '@/domain/format';
import { toLocalDate } from '@/domain/local-date';
import type { ProfileMerge, RestorePreview } from '@/services/backup/preview-restore';
import type { RestoreChoices } from '@/services/backup/restore-backup';

import { RecordCountsCard } from './record-counts-card';

export function hasChanges(preview: RestorePreview, { shouldUndelete }: RestoreChoices): boolean {
  const { addedCount, updatedCount, removedCount, missingMediaCount } = preview;
  return shouldUndelete || addedCount + updatedCount + removedCount + missingMediaCount > 0;
}

function describeMerge({ local, incoming, isSelected }: ProfileMerge): string {
  return isSelected
    ? `${local.name} on this device and ${incoming.name} in the backup become one profile`
    : `${local.name} on this device and ${incoming.name} in the backup stay two profiles`;
}

type RestoreSummaryProps = {
  createdAt: number;
  preview: RestorePreview;
  choices: RestoreChoices;
  onChange: (choices: RestoreChoices) => void;
};

/** What a backup holds, what restoring it changes, and the choices that the user has. */
export function RestoreSummary({
  createdAt,
  preview,
  choices,
  onChange,
}: RestoreSummaryProps): ReactNode {
  const effects = [
    { title: 'Added', count: preview.addedCount, noun: 'record' },
    { title: 'Photos and clips added', count: preview.missingMediaCount, noun: 'file' },
    {
      title: 'Updated',
      subtitle: 'Newer in the backup',
      count: preview.updatedCount,
      noun: 'record',
    },
    {
      title: 'Removed',
      subtitle: 'Deleted in the backup',
      count: preview.removedCount,
      noun: 'record',
    },
    {
      title: 'Kept',
      subtitle: 'Newer on this device',
      count: preview.editedLaterCount,
      noun: 'record',
    },
  ].filter(({ count }) => count > 0);

  function selectMerge(merge: ProfileMerge, isSelected: boolean): void {
    const merges = choices.merges.map((other) =>
      other === merge ? { ...merge, isSelected } : other,
    );
    onChange({ ...choices, merges });
  }

  return (
    <>
      <Card>
        <AppText variant="section">Backup of</AppText>
        <AppText variant="question">{formatDate(toLocalDate(createdAt))}</AppText>
        <AppText variant="secondary">{preview.profiles.map(({ name }) => name).join(', ')}</AppText>
      </Card>
      <RecordCountsCard recordCounts={preview.recordCounts} />
      <SectionLabel title="On this device" />
      {effects.length === 0 && preview.deletedLaterCount === 0 ? (
        <Notice message="Everything in this backup is already here." />
      ) : (
        <RowCard>
          {effects.map(({ count, noun, ...row }) => (
            <ListRow key={row.title} {...row} value={formatCount(count, noun)} />
          ))}
          {choices.merges.map((merge) => (
            <SwitchRow
              key={merge.local.id}
              label="Same person"
              subtitle={describeMerge(merge)}
              isOn={merge.isSelected}
              onChange={(isSelected) => selectMerge(merge, isSelected)}
            />
          ))}
          {preview.deletedLaterCount > 0 && (
            <SwitchRow
              label="Bring back deleted records"
              subtitle={`${formatCount(preview.deletedLaterCount, 'record')} deleted since this backup`}
              isOn={choices.shouldUndelete}
              onChange={(shouldUndelete) => onChange({ ...choices, shouldUndelete })}
            />
          )}
        </RowCard>
      )}
    </>
  );
}
