import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import { useSessionStore } from '../../stores/sessionStore';
import { playErrorHaptic } from '../../utils/haptics';
import { signInSchema } from '../../utils/signInInput';
import { SignInHero } from './SignInHero';

const END_NOTICES = {
  expired: { title: 'Your session has ended.', message: 'Sign in again. Your drafts are safe.' },
  deleted: { tone: 'success', message: 'Your personal data has been deleted.' },
};

export function SignInScreen({ navigation }) {
  const { user: previousUser, endReason } = useSessionStore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: previousUser?.email ?? '' },
  });
  const requestCode = useRequestSignInCode({
    onSuccess: (_response, email) => navigation.navigate('SignInCode', { email }),
    onError: playErrorHaptic,
  });
  const submitForm = handleSubmit(({ email }) => requestCode.mutate(email));
  const { error, isPending } = requestCode;
  const emailError = error?.fields?.email;

  return (
    <Screen
      background="surface"
      footer={
        <>
          {error && !emailError && <Notice tone="danger" message={error.message} />}
          <Button
            label={error?.isOutcomeUnknown ? 'Try again' : 'Email me a code'}
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <SignInHero />
      {END_NOTICES[endReason] && <Notice {...END_NOTICES[endReason]} />}
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Sign in
        </AppText>
        <AppText color="textSecondary">Use the email on your Billwren account.</AppText>
      </View>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email"
            placeholder="name@business.com.au"
            value={field.value}
            error={fieldState.error?.message ?? emailError}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={(text) => {
              field.onChange(text);
              if (error) {
                requestCode.reset();
              }
            }}
            onSubmitEditing={isPending ? undefined : submitForm}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, gap: 2 },
});
