import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog/dialog';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import { BUILT_IN_TECHNIQUES } from '@/content/technique-catalog';
import { type Dictation, type Recognizer, startDictation } from '@/services/dictation';
import { colors, radii, spacing } from '@/theme';
import { mediaSizes } from '@/theme/media';

const VOCABULARY = BUILT_IN_TECHNIQUES.map(({ name }) => name);
const SILENT_LEVELS: readonly number[] = Array(28).fill(0);
const VISIBLE_WORD_COUNT = 40;

type DictationDialogProps = {
  recognizer: Recognizer;
  onText: (text: string) => void;
  onError: (error: unknown) => void;
  onClose: () => void;
};

/** Listens for as long as it is rendered, and shows the most recent words. */
export function DictationDialog({
  recognizer,
  onText,
  onError,
  onClose,
}: DictationDialogProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const dictation = useRef<Dictation>(null);
  const [phrases, setPhrases] = useState<string[]>([]);
  const [partialText, setPartialText] = useState('');
  const [levels, setLevels] = useState(SILENT_LEVELS);
  const [isFinishing, setIsFinishing] = useState(false);

  const addPhrase = useEffectEvent((text: string) => {
    setPhrases((previous) => [...previous, text]);
    onText(text);
  });
  const closeDialog = useEffectEvent((error: unknown) => {
    // Android reports an error for the silence between the last phrase and Stop.
    if (error && !(isFinishing && phrases.length > 0)) {
      onError(error);
    }
    onClose();
  });

  useEffect(() => {
    const started = startDictation(recognizer, VOCABULARY, {
      onPartialText: setPartialText,
      onText: (text) => addPhrase(text),
      onLevel: (level) => setLevels((previous) => [...previous.slice(1), level]),
      onEnd: (error) => closeDialog(error),
    }).then(
      (value) => (dictation.current = value),
      (error: unknown) => closeDialog(error),
    );
    return () => void started.then((value) => value?.abort());
  }, [recognizer]);

  function finishDictation(): void {
    setIsFinishing(true);
    if (dictation.current) {
      dictation.current.finish();
    } else {
      onClose();
    }
  }

  const words = [...phrases, partialText].join(' ').trim().split(' ');
  const transcript = words.slice(-VISIBLE_WORD_COUNT).join(' ');

  return (
    <Dialog
      title="Dictation"
      onClose={onClose}
      footer={<Button label="Stop" isWide isBusy={isFinishing} onPress={finishDictation} />}
    >
      <DotMatrixDisplay isOnDark style={styles.display}>
        <View style={styles.status}>
          <DisplayText size="medium">Listening</DisplayText>
          <DisplayText color="displaySecondary">
            {recognizer.isOnDevice ? 'On device' : 'Online'}
          </DisplayText>
        </View>
        <View aria-hidden style={styles.meter}>
          {levels.map((level, index) => (
            <View key={index} style={[styles.bar, { height: `${level * 100}%` }]} />
          ))}
        </View>
      </DotMatrixDisplay>
      <Card style={styles.transcript}>
        <AppText color={transcript ? 'text' : 'secondaryText'}>
          {transcript || 'Nothing heard yet'}
        </AppText>
      </Card>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 0, gap: spacing.md, padding: spacing.xl },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  meter: {
    height: mediaSizes.levelMeterHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {
    width: mediaSizes.levelBarWidth,
    minHeight: mediaSizes.levelBarWidth,
    borderRadius: radii.mark,
    backgroundColor: colors.displayActive,
  },
  transcript: { minHeight: mediaSizes.transcriptMinHeight },
});
