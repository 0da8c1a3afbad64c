import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/sheet/button';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/sheet/text-field';
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@/domain/account';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useBackendLoader } from '@/hooks/use-account';
import { useProfileState } from '@/hooks/use-profiles';
import { isBackendFailure } from '@/services/backend';
import { playHaptic } from '@/services/haptics';
import { displayFontSizes, fontFamilies, spacing } from '@/theme';

import { signInWithToken } from './account-actions';
import { describeAccountError } from './account-messages';

function useCodeRequest(): UseMutationResult<void, Error, CodeRequest> {
  const getBackend = useBackendLoader();
  return useMutation({
    networkMode: 'always',
    mutationFn: async (request: CodeRequest) =>
      (await getBackend()).accounts.requestSignInCode(request),
  });
}

type EmailStepProps = { initialEmail: string; onSent: (email: string) => void };

function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactNode {
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm<CodeRequest>({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submit = handleSubmit((request) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(request, { onSuccess: () => onSent(request.email) });
    }
  });

  return (
    <Sheet
      title="Sign in"
      error={codeRequest.error && describeAccountError(codeRequest.error)}
      footer={
        <Button
          label="Send code"
          isWide
          isBusy={codeRequest.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <View style={styles.introduction}>
        <AppText variant="question">What is your email?</AppText>
        <AppText color="secondaryText">
          You get a code instead of a password. A new address creates an account.
        </AppText>
      </View>
      <TextField
        label="Email"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}

type CodeStepProps = { email: string; onSignedIn: () => void; onChangeEmail: () => void };

function CodeStep({ email, onSignedIn, onChangeEmail }: CodeStepProps): ReactNode {
  const database = useDatabase();
  const getBackend = useBackendLoader();
  const codeRequest = useCodeRequest();
  const signIn = useMutation({
    networkMode: 'always',
    async mutationFn(verification: CodeVerification) {
      const backend = await getBackend();
      const customToken = await backend.accounts.verifySignInCode(verification);
      await signInWithToken(database, backend, customToken);
    },
    onError: () => playHaptic('error'),
  });
  const { control, handleSubmit, reset } = useForm<CodeVerification>({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const submit = handleSubmit((verification) => {
    if (!signIn.isPending) {
      signIn.mutate(verification, { onSuccess: onSignedIn });
    }
  });

  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    field.onChange(code);
    if (signIn.isError) {
      signIn.reset();
    }
    // A key past the last digit leaves the code as it was, and must not use up an attempt.
    if (code.length === SIGN_IN_CODE_LENGTH && code !== field.value) {
      void submit();
    }
  }

  function requestNewCode(): void {
    signIn.reset();
    reset();
    codeRequest.mutate({ email });
  }

  const error = signIn.error ?? codeRequest.error;
  const errorMessage = error ? describeAccountError(error) : undefined;
  const isCodeWrong = isBackendFailure(error, 'wrong-code');
  return (
    <Sheet
      title="Sign in"
      error={isCodeWrong ? null : errorMessage}
      footer={
        <Button label="Sign in" isWide isBusy={signIn.isPending} onPress={() => void submit()} />
      }
    >
      <View style={styles.introduction}>
        <AppText variant="question">Check your email</AppText>
        <AppText color="secondaryText" aria-live="polite">
          {`${codeRequest.isSuccess ? 'A new' : 'A'} code went to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`}
        </AppText>
      </View>
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1}
        value={field.value}
        error={isCodeWrong ? errorMessage : fieldState.error?.message}
        onChangeText={changeCode}
        onSubmitEditing={() => void submit()}
        style={styles.code}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          label="Send a new code"
          isBusy={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <Button variant="link" label="Change email" onPress={onChangeEmail} />
      </View>
    </Sheet>
  );
}

export function SignInScreen(): ReactNode {
  const { isSubscriptionRequired } = useServices();
  const hasProfile = useProfileState().activeProfile !== null;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(sentEmail: string): void {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  function finishSignIn(): void {
    playHaptic('success');
    if (hasProfile || isSubscriptionRequired) {
      goBack();
    } else {
      // From onboarding, the account screen shows the log arriving.
      router.dismissTo('/account');
    }
  }

  return isCodeSent ? (
    <CodeStep email={email} onSignedIn={finishSignIn} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onSent={showCodeStep} />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, padding: spacing.xs },
  code: {
    paddingBottom: spacing.md,
    fontFamily: fontFamilies.monospace,
    fontSize: displayFontSizes.large,
    letterSpacing: spacing.md,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
