import { type ReactNode, useState } from 'react';

import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SectionLabel } from '@/components/sheet/section-label';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/sheet/text-field';
import { saveRecord } from '@/db/records';
import {
  createEmptyScores,
  getMatchScores,
  MATCH_METHODS,
  matchFormSchema,
  METHOD_LABELS,
  parseMatchMethod,
  RESULT_LABELS,
  toScoreColumns,
} from '@/domain/competition';
import { type Match, MATCH_RESULTS, type MatchResult } from '@/domain/records/competition';
import { useServices } from '@/hooks/app-context';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useProAction } from '@/hooks/use-pro-access';
import { useProfileLabel } from '@/hooks/use-profiles';

import { ScoreFields } from './score-fields';
import { SubmissionField } from './submission-field';
import { useAthleteNames } from './use-athlete-names';
import { useRouteMatch, useRouteTournament } from './use-route-records';

type MatchFormProps = {
  title: string;
  draftKey: string;
  profileId: string;
  initialValues: Match;
  followsInitialValues?: boolean;
};

function MatchForm({ title, profileId, ...formOptions }: MatchFormProps): ReactNode {
  const runProAction = useProAction();
  const form = useDraftForm<Match>({
    ...formOptions,
    schema: matchFormSchema,
    save: (transaction, match) => saveRecord(transaction, 'matches', match),
    onSaved: goBack,
  });
  const { values, errors, setValues } = form;
  const names = useAthleteNames(profileId, values.opponent);
  const selectedMethod = parseMatchMethod(values.method);

  // The score's error depends on the result and the method, so `pointsFor` is validated with them.
  function setOutcome(result: MatchResult, method: string): void {
    setValues({ result, method: result === 'draw' ? '' : method, pointsFor: values.pointsFor });
  }

  return (
    <Sheet
      title={title}
      subtitle={useProfileLabel(profileId)}
      error={form.saveError ?? errors.pointsFor}
      footer={
        <Button label="Save" isWide onPress={() => runProAction('competition', form.submit)} />
      }
    >
      <ReadOnlyNotice feature="competition" />
      <DraftNotice form={form} />
      <TextField
        label="Opponent"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.opponent}
        error={errors.opponent}
        onChangeText={(opponent) => setValues({ opponent })}
      />
      <SegmentedControl
        label="Result"
        options={MATCH_RESULTS}
        value={values.result}
        formatOption={(result) => RESULT_LABELS[result]}
        onChange={(result) => setOutcome(result, values.method || METHOD_LABELS.points)}
      />
      {values.result !== 'draw' && (
        <>
          <SectionLabel title="Method" />
          <ChipGroup>
            {MATCH_METHODS.map((method) => (
              <ChoiceChip
                key={method}
                label={METHOD_LABELS[method]}
                isSelected={method === selectedMethod}
                onPress={() => setOutcome(values.result, METHOD_LABELS[method])}
              />
            ))}
          </ChipGroup>
          {selectedMethod === 'submission' && (
            <RowCard>
              <SubmissionField
                method={values.method}
                onChange={(method) => setValues({ method })}
              />
            </RowCard>
          )}
        </>
      )}
      <SectionLabel title="Score" />
      <ScoreFields
        names={names}
        scores={getMatchScores(values)}
        onChange={(scores) => setValues(toScoreColumns(scores))}
      />
    </Sheet>
  );
}

export function AddMatchScreen(): ReactNode {
  const detail = useRouteTournament();
  const { createId, getNow } = useServices();
  const [identity] = useState(() => ({ id: createId(), createdAt: getNow() }));
  if (detail === undefined) {
    return <Sheet title="Add match" />;
  }
  if (detail === null) {
    return <MissingRecordSheet title="Tournament" />;
  }
  const { tournament } = detail;
  return (
    <MatchForm
      title="Add match"
      draftKey={`match:new:${tournament.id}`}
      profileId={tournament.profileId}
      initialValues={{
        ...identity,
        ...toScoreColumns(createEmptyScores()),
        tournamentId: tournament.id,
        opponent: '',
        result: 'win',
        method: METHOD_LABELS.points,
      }}
    />
  );
}

export function EditMatchScreen(): ReactNode {
  const detail = useRouteMatch();
  if (detail === undefined) {
    return <Sheet title="Edit match" />;
  }
  if (detail === null) {
    return <MissingRecordSheet title="Match" />;
  }
  return (
    <MatchForm
      title="Edit match"
      draftKey={`match:${detail.match.id}`}
      profileId={detail.tournament.profileId}
      initialValues={detail.match}
      followsInitialValues
    />
  );
}
