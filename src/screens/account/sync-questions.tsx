import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { ConfirmDialog } from '@/components/dialog/confirm-dialog';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import type { Transaction } from '@/db/database';
import type { Account } from '@/domain/account';
import { formatCount } from '@/domain/format';
import { useDraftStore } from '@/hooks/app-context';
import { useLocalValue } from '@/hooks/use-database-query';
import { useSyncRunner } from '@/hooks/use-sync';
import { useWrite } from '@/hooks/use-write';
import { answerSameName, mergeLogIntoAccount, replaceLogWithAccount } from '@/sync/local-log';
import { SYNC_STATE } from '@/sync/sync-state';

/** Returns a function that stores an answer and lets sync go on. It resolves to its success. */
function useAnswer(
  account: Account,
): (saveAnswer: (transaction: Transaction) => Promise<void>) => Promise<boolean> {
  const write = useWrite();
  const runner = useSyncRunner();
  return async (saveAnswer) => {
    const isSaved = await write(saveAnswer);
    runner.start(account);
    return isSaved;
  };
}

function QuestionCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Card>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </Card>
  );
}

type OtherAccountQuestionProps = { account: Account; unsyncedCount: number; onCancel: () => void };

export function OtherAccountQuestion({
  account,
  unsyncedCount,
  onCancel,
}: OtherAccountQuestionProps): ReactNode {
  const answer = useAnswer(account);
  const drafts = useDraftStore();
  const previousEmail = useLocalValue(SYNC_STATE)?.email ?? 'another account';
  const [isConfirming, setIsConfirming] = useState(false);

  async function replaceLog(): Promise<void> {
    // Without a profile the sheets beneath this one are removed, which iOS cannot do in place.
    router.dismissTo('/');
    if (await answer((transaction) => replaceLogWithAccount(transaction, account))) {
      await drafts.discardAllDrafts();
    }
    router.navigate('/account');
  }

  const unsyncedWarning =
    unsyncedCount > 0 ? ` You lose ${formatCount(unsyncedCount, 'change')} that never synced.` : '';
  return (
    <QuestionCard
      title="This log is from another account"
      message={`It last synced with ${previousEmail}. Merge it into the account you just signed in to, or replace it with that account’s log.`}
    >
      <Button
        label="Merge"
        onPress={() => void answer((transaction) => mergeLogIntoAccount(transaction, account))}
      />
      <Button variant="destructive" label="Replace" onPress={() => setIsConfirming(true)} />
      <Button variant="link" label="Cancel and sign out" onPress={onCancel} />
      {isConfirming && (
        <ConfirmDialog
          title="Replace this log?"
          message={`Everything logged on this device is removed from it.${unsyncedWarning} This cannot be undone.`}
          confirmLabel="Replace"
          isDestructive
          onConfirm={() => void replaceLog()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </QuestionCard>
  );
}

type SameNameQuestionProps = { account: Account; profileId: string; name: string };

export function SameNameQuestion({ account, profileId, name }: SameNameQuestionProps): ReactNode {
  const answer = useAnswer(account);
  function saveAnswer(isSamePerson: boolean): void {
    void answer((transaction) => answerSameName(transaction, profileId, isSamePerson));
  }
  return (
    <QuestionCard
      title={`Is this the same ${name}?`}
      message={`This device and your account each have a profile named ${name}.`}
    >
      <Button label="Merge the profiles" onPress={() => saveAnswer(true)} />
      <Button variant="secondary" label="Keep both" onPress={() => saveAnswer(false)} />
    </QuestionCard>
  );
}
