import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, use, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fontFamilies, maxFontScales, radii, sizes, spacing, typography } from '@/theme';

import { AppText } from '../app-text';
import { CanFocusContext } from '../dialog/overlay-context';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

/** A native multiline input grows with its text; a browser's does only with this property. */
const GROW_WITH_CONTENT = Platform.select<object>({ web: { fieldSizing: 'content' } });

/** A `TextInput` with the theme's text, and no frame. */
export function PlainTextInput({
  style,
  autoFocus,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const shouldFocus = use(CanFocusContext) && autoFocus;
  return (
    <TextInput
      // `autoFocus` acts only on mount.
      key={String(shouldFocus)}
      autoFocus={shouldFocus}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={maxFontScales.sheet}
      {...props}
      style={[styles.input, props.multiline && GROW_WITH_CONTENT, style]}
    />
  );
}

type TextFieldProps = TextInputProps & { label: string; error?: string };

export function TextField({
  label,
  error,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, error ? styles.invalid : null]}>
      <AppText variant="secondary" aria-hidden>
        {label}
      </AppText>
      <PlainTextInput
        {...props}
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[props.multiline && styles.multiline, style]}
      />
      {error ? (
        <AppText role="alert" variant="secondary" color="danger" style={styles.error}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

type SearchFieldProps = Omit<TextInputProps, 'value' | 'onChangeText'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.search, isFocused && styles.focused]}>
      <Icon source={Search} color="secondaryText" size={sizes.smallIcon} />
      <PlainTextInput
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...props}
        aria-label={label}
        placeholder={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.searchInput}
      />
      {props.value ? (
        <Touchable
          aria-label="Clear search"
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        >
          <Icon source={X} color="secondaryText" size={sizes.smallIcon} />
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fontFamilies.bold,
    fontSize: typography.row.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: sizes.textArea,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.semiBold,
    textAlignVertical: 'top',
  },
  field: {
    paddingHorizontal: spacing.lg - sizes.border,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  error: { paddingBottom: spacing.md },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  searchInput: { flex: 1, minWidth: 0 },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
