import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { SectionLabel } from '@/components/sheet/section-label';
import { TextField } from '@/components/sheet/text-field';
import type { Transaction } from '@/db/database';
import { listTournamentChoices } from '@/db/repositories/competition';
import { formatMatchOutcome, formatTournamentDate, METHOD_LABELS } from '@/domain/competition';
import type { Tournament } from '@/domain/records/competition';
import { getMatchResult, type Scoreboard } from '@/domain/scoreboard';
import { resultFormSchema, type ResultFormValues, toMatchFields } from '@/domain/scoreboard-result';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { SubmissionField } from '@/screens/competition/submission-field';

export const RESULT_DRAFT_KEY = 'scoreboard:result';

type SaveMatchDialogProps = {
  scoreboard: Scoreboard;
  /** The tournament that the scoreboard was opened from. */
  tournamentId: string | undefined;
  save: (transaction: Transaction, values: ResultFormValues) => Promise<void>;
  onSaved: () => void;
  onClose: () => void;
};

function SaveMatchForm({
  scoreboard,
  tournamentId,
  tournaments,
  save,
  onSaved,
  onClose,
}: SaveMatchDialogProps & { tournaments: readonly Tournament[] }): ReactNode {
  const today = useToday();
  const profileLabel = useProfileLabel(scoreboard.profileId);
  const [matchId] = useState(useServices().createId);
  const defaultTournament =
    tournaments.find(({ id }) => id === tournamentId) ??
    tournaments.find(({ date }) => date === today);
  const form = useDraftForm<ResultFormValues>({
    draftKey: RESULT_DRAFT_KEY,
    schema: resultFormSchema,
    initialValues: {
      matchId,
      opponent: scoreboard.opponent,
      submission: METHOD_LABELS.submission,
      tournamentId: defaultTournament?.id ?? null,
      tournamentName: '',
    },
    save,
    onSaved,
  });
  const { values, errors, setValues } = form;
  const match = toMatchFields(scoreboard.events, values.submission);

  return (
    <Dialog
      title="Save match"
      onClose={onClose}
      footer={<Button label="Save" isWide onPress={form.submit} />}
    >
      {profileLabel ? (
        <AppText variant="secondary" isCentered>
          {profileLabel}
        </AppText>
      ) : null}
      <AppText variant="statistic" isCentered>
        {`${formatMatchOutcome(match)}, ${match.pointsFor}–${match.pointsAgainst}`}
      </AppText>
      <TextField
        label="Opponent"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.opponent}
        error={errors.opponent}
        onChangeText={(opponent) => setValues({ opponent })}
      />
      {getMatchResult(scoreboard.events)?.method === 'submission' && (
        <RowCard>
          <SubmissionField
            method={values.submission}
            onChange={(submission) => setValues({ submission })}
          />
        </RowCard>
      )}
      {tournaments.length > 0 && (
        <>
          <SectionLabel title="Tournament" />
          <RowCard>
            {tournaments.map(({ id, name, date }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={formatTournamentDate(date, today)}
                accessibilityLabel={name}
                isSelected={id === values.tournamentId}
                onPress={() => setValues({ tournamentId: id })}
              />
            ))}
            <ListRow
              title="New tournament"
              icon={Plus}
              isSelected={values.tournamentId === null}
              onPress={() => setValues({ tournamentId: null })}
            />
          </RowCard>
        </>
      )}
      {values.tournamentId === null && (
        <TextField
          label="Tournament name"
          autoCapitalize="words"
          value={values.tournamentName}
          error={errors.tournamentName}
          onChangeText={(tournamentName) => setValues({ tournamentName })}
        />
      )}
      {form.saveError && <Notice tone="error" message={form.saveError} />}
    </Dialog>
  );
}

export function SaveMatchDialog(props: SaveMatchDialogProps): ReactNode {
  const options = {
    profileId: props.scoreboard.profileId,
    today: useToday(),
    preferredId: props.tournamentId,
  };
  const tournaments = useDatabaseQuery(['tournamentChoices', options], (reader) =>
    listTournamentChoices(reader, options),
  );
  return tournaments && <SaveMatchForm {...props} tournaments={tournaments} />;
}
