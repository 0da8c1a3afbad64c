import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { ProGate, ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { SwitchRow } from '@/components/sheet/switch-row';
import { TextField } from '@/components/sheet/text-field';
import { findCoreTechnique, listEscapes } from '@/content/guide/guide-queries';
import { getTechniqueName } from '@/content/technique-catalog';
import { getRecord, saveRecord } from '@/db/records';
import { type Issue, issueSchema } from '@/domain/records/issue';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useProAccess } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useDeleteWithUndo } from '@/hooks/use-write';
import { TechniquePickerDialog } from '@/screens/techniques/technique-picker-dialog';
import { TechniqueSection } from '@/screens/techniques/technique-rows';

function GuideLinks({ techniqueKey }: { techniqueKey: string | null }): ReactNode {
  const technique = useTechniqueCatalog().get(techniqueKey ?? '');
  const coreTechnique = findCoreTechnique(techniqueKey);
  return (
    <>
      <TechniqueSection title="In the guide" techniques={technique ? [technique] : []} />
      {coreTechnique?.category === 'submission' && (
        <TechniqueSection
          title="Escapes from its position"
          techniques={listEscapes(coreTechnique)}
        />
      )}
    </>
  );
}

function IssueForm({ issue, isNew }: { issue: Issue; isNew: boolean }): ReactNode {
  const isPro = useProAccess();
  const catalog = useTechniqueCatalog();
  const deleteWithUndo = useDeleteWithUndo();
  const [isPicking, setIsPicking] = useState(false);
  const form = useDraftForm({
    draftKey: isNew ? `newIssue:${issue.profileId}` : `issue:${issue.id}`,
    schema: issueSchema,
    initialValues: issue,
    followsInitialValues: !isNew,
    save: (transaction, values) => saveRecord(transaction, 'issues', values),
    onSaved: goBack,
  });
  const { text, status, techniqueKey } = isPro ? form.values : issue;

  function deleteIssue(): void {
    form.discardDraft();
    goBack();
    void deleteWithUndo('issues', issue.id, 'Issue deleted');
  }

  function toggleTechnique(pickedKey: string): void {
    form.setValues({ techniqueKey: pickedKey === techniqueKey ? null : pickedKey });
    setIsPicking(false);
  }

  return (
    <Sheet
      title={isNew ? 'New issue' : 'Issue'}
      subtitle={useProfileLabel(issue.profileId)}
      action={
        isNew ? undefined : <IconButton label="Delete issue" icon={Trash} onPress={deleteIssue} />
      }
      error={form.saveError}
      footer={isPro && <Button label="Save" isWide onPress={form.submit} />}
    >
      <ReadOnlyNotice feature="issues" />
      {isPro ? (
        <>
          <DraftNotice form={form} />
          <TextField
            label="What goes wrong"
            multiline
            autoFocus={isNew}
            value={text}
            error={form.errors.text}
            onChangeText={(newText) => form.setValues({ text: newText })}
          />
        </>
      ) : (
        <Card>
          <AppText selectable>{text}</AppText>
        </Card>
      )}
      <RowCard>
        <ListRow
          title="Technique"
          value={techniqueKey ? getTechniqueName(catalog, techniqueKey) : 'None'}
          onPress={isPro ? () => setIsPicking(true) : undefined}
        />
        {!isNew && (
          <SwitchRow
            label="Resolved"
            isOn={status === 'resolved'}
            isDisabled={!isPro}
            onChange={(isOn) => form.setValues({ status: isOn ? 'resolved' : 'open' })}
          />
        )}
      </RowCard>
      <GuideLinks techniqueKey={techniqueKey} />
      {isPicking && (
        <TechniquePickerDialog
          title="Technique"
          selectedKeys={techniqueKey ? [techniqueKey] : []}
          onPick={toggleTechnique}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}

export function NewIssueScreen(): ReactNode {
  const { createId, getNow } = useServices();
  const profileId = useActiveProfile().id;
  const [issue] = useState<Issue>(() => ({
    id: createId(),
    profileId,
    text: '',
    status: 'open',
    techniqueKey: null,
    createdAt: getNow(),
  }));
  return (
    <ProGate feature="issues" hasRecords={false}>
      <IssueForm issue={issue} isNew />
    </ProGate>
  );
}

export function IssueScreen(): ReactNode {
  const { issueId } = useLocalSearchParams<{ issueId: string }>();
  const issue = useDatabaseQuery(['issue', issueId], (reader) =>
    getRecord(reader, 'issues', issueId),
  );
  if (issue === undefined) {
    return <Sheet title="Issue" />;
  }
  return issue ? <IssueForm issue={issue} isNew={false} /> : <MissingRecordSheet title="Issue" />;
}
