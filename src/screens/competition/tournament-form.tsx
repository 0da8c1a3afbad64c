import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DateField } from '@/components/fields/date-field';
import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/sheet/text-field';
import { saveRecord } from '@/db/records';
import { addLocalDays } from '@/domain/local-date';
import { type Tournament, tournamentSchema } from '@/domain/records/competition';
import { useServices } from '@/hooks/app-context';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useProAction } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

import { useRouteTournament } from './use-route-records';

const MAX_DAYS_AHEAD = 730;

type TournamentFormProps = {
  title: string;
  draftKey: string;
  initialValues: Tournament;
  followsInitialValues?: boolean;
  onSaved: (tournament: Tournament) => void;
};

function TournamentForm({ title, ...formOptions }: TournamentFormProps): ReactNode {
  const today = useToday();
  const runProAction = useProAction();
  const form = useDraftForm<Tournament>({
    ...formOptions,
    schema: tournamentSchema,
    save: (transaction, tournament) => saveRecord(transaction, 'tournaments', tournament),
  });
  const { values, errors, setValues } = form;

  return (
    <Sheet
      title={title}
      subtitle={useProfileLabel(values.profileId)}
      error={form.saveError}
      footer={
        <Button label="Save" isWide onPress={() => runProAction('competition', form.submit)} />
      }
    >
      <ReadOnlyNotice feature="competition" />
      <DraftNotice form={form} />
      <TextField
        label="Name"
        autoFocus={formOptions.initialValues.name === ''}
        autoCapitalize="words"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <RowCard>
        <DateField
          label="Date"
          value={values.date}
          maxDate={addLocalDays(today, MAX_DAYS_AHEAD)}
          error={errors.date}
          onChange={(date) => setValues({ date })}
        />
      </RowCard>
    </Sheet>
  );
}

export function AddTournamentScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const today = useToday();
  const [id] = useState(useServices().createId);
  return (
    <TournamentForm
      title="Add tournament"
      draftKey={`tournament:new:${profileId}`}
      initialValues={{ id, profileId, name: '', date: today }}
      onSaved={(tournament) => router.replace(`/tournaments/${tournament.id}`)}
    />
  );
}

export function EditTournamentScreen(): ReactNode {
  const detail = useRouteTournament();
  if (detail === undefined) {
    return <Sheet title="Edit tournament" />;
  }
  if (detail === null) {
    return <MissingRecordSheet title="Tournament" />;
  }
  return (
    <TournamentForm
      title="Edit tournament"
      draftKey={`tournament:${detail.tournament.id}`}
      initialValues={detail.tournament}
      followsInitialValues
      onSaved={goBack}
    />
  );
}
