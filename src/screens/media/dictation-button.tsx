import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/dialog/confirm-dialog';
import { Button } from '@/components/sheet/button';
import { useProAction } from '@/hooks/use-pro-access';
import { getRecognizer, type Recognizer } from '@/services/dictation';

import { DictationDialog } from './dictation-dialog';
import { useFailureSnackbar } from './use-failure-snackbar';

type DictationButtonProps = {
  /** Receives each finished phrase, trimmed. The caller appends it. */
  onText: (text: string) => void;
};

export function DictationButton({ onText }: DictationButtonProps): ReactNode {
  const runProAction = useProAction();
  const showFailure = useFailureSnackbar();
  const [activeRecognizer, setActiveRecognizer] = useState<Recognizer | null>(null);
  const [unconfirmedRecognizer, setUnconfirmedRecognizer] = useState<Recognizer | null>(null);
  const [isOnlineAllowed, setIsOnlineAllowed] = useState(false);

  async function openDictation(): Promise<void> {
    Keyboard.dismiss();
    const recognizer = await getRecognizer();
    if (recognizer.isOnDevice || isOnlineAllowed) {
      setActiveRecognizer(recognizer);
    } else {
      setUnconfirmedRecognizer(recognizer);
    }
  }

  function allowOnlineDictation(): void {
    setIsOnlineAllowed(true);
    setActiveRecognizer(unconfirmedRecognizer);
  }

  return (
    <>
      <Button
        variant="secondary"
        label="Dictate"
        icon={Mic}
        onPress={() => runProAction('dictation', () => void openDictation().catch(showFailure))}
      />
      {unconfirmedRecognizer && (
        <ConfirmDialog
          title="Dictate online?"
          message="This device has no offline dictation for its language. What you say goes to the speech service of its system or browser, not to Matside."
          confirmLabel="Dictate online"
          onConfirm={allowOnlineDictation}
          onClose={() => setUnconfirmedRecognizer(null)}
        />
      )}
      {activeRecognizer && (
        <DictationDialog
          recognizer={activeRecognizer}
          onText={onText}
          onError={showFailure}
          onClose={() => setActiveRecognizer(null)}
        />
      )}
    </>
  );
}
