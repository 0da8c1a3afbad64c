import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { TextField } from '@/components/sheet/text-field';
import { normalizeClassCode, parseClassCode } from '@/domain/check-in';
import { CLASS_CODE_LENGTH } from '@/domain/club-class';
import { displayFontSizes, fontFamilies, spacing } from '@/theme';

const FORMAT_MESSAGE = `A code has ${CLASS_CODE_LENGTH} letters and digits, and never 0, O, 1, I or L.`;

type CodeDialogProps = {
  /** Why the last submitted code was refused. */
  error: string | undefined;
  isBusy: boolean;
  onSubmit: (code: string) => void;
  onEdit: () => void;
  onClose: () => void;
};

export function CodeDialog({
  error,
  isBusy,
  onSubmit,
  onEdit,
  onClose,
}: CodeDialogProps): ReactNode {
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  // The last character does not submit: offline, a mistyped code would create a session at once.
  function submitCode(): void {
    const code = parseClassCode(text);
    setIsMalformed(code === null);
    if (code && !isBusy) {
      onSubmit(code);
    }
  }

  function changeText(typedText: string): void {
    setText(normalizeClassCode(typedText).slice(0, CLASS_CODE_LENGTH));
    setIsMalformed(false);
    onEdit();
  }

  return (
    <Dialog
      title="Enter code"
      onClose={onClose}
      footer={<Button label="Continue" isWide isBusy={isBusy} onPress={submitCode} />}
    >
      <TextField
        label="Class code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        maxFontSizeMultiplier={1}
        value={text}
        error={isMalformed ? FORMAT_MESSAGE : error}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        style={styles.code}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingBottom: spacing.md,
    fontFamily: fontFamilies.monospace,
    fontSize: displayFontSizes.large,
    letterSpacing: spacing.md,
  },
});
