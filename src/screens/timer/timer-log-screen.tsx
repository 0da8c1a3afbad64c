import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/sheet/notice';
import { goBack, Sheet } from '@/components/sheet/sheet';
import type { Transaction } from '@/db/database';
import { setLocalValue } from '@/db/local-values';
import { getTemplateSession, saveSessionForm } from '@/db/repositories/sessions';
import { TIMER } from '@/db/repositories/timer';
import { formatCount } from '@/domain/format';
import type { SessionFormValues } from '@/domain/session-form';
import { getTimerState, type Timer } from '@/domain/timer';
import { createTimerSessionValues } from '@/domain/timer-session';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { SessionForm } from '@/screens/sessions/session-form';

import { useDiscardTimer, useTimer } from './use-timer';

async function saveTimerSession(
  transaction: Transaction,
  values: SessionFormValues,
): Promise<void> {
  await saveSessionForm(transaction, values);
  await setLocalValue(transaction, TIMER, null);
}

function TimerSessionForm({ storedTimer }: { storedTimer: Timer | null }): ReactNode {
  // The form outlives the stored timer, which its own save removes.
  const [timer] = useState(storedTimer);
  const { getNow } = useServices();
  const discardTimer = useDiscardTimer();
  const template = useDatabaseQuery(
    ['templateSession', timer?.profileId, timer?.date],
    async (reader) => timer && getTemplateSession(reader, timer.profileId, timer.date),
  );

  if (!timer || getTimerState(timer, getNow()).status !== 'finished') {
    return <Redirect href="/timer" />;
  }
  if (template === undefined) {
    return <Sheet title="Log session" />;
  }

  const initialValues = createTimerSessionValues(timer, getNow(), template);

  async function discardSession(discardedTimer: Timer): Promise<void> {
    if (await discardTimer(discardedTimer)) {
      goBack();
    }
  }

  return (
    <SessionForm
      draftKey={`timerSession:${timer.sessionId}`}
      initialValues={initialValues}
      save={saveTimerSession}
      header={
        <Notice
          message={`From the timer: ${formatCount(initialValues.durationMin, 'minute')}`}
          action={{ label: 'Don’t log', onPress: () => void discardSession(timer) }}
        />
      }
    />
  );
}

export function TimerLogScreen(): ReactNode {
  const timer = useTimer();
  return timer === undefined ? (
    <Sheet title="Log session" />
  ) : (
    <TimerSessionForm storedTimer={timer} />
  );
}
