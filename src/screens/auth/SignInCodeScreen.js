import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/useSignIn';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';
import { CODE_LENGTH } from '../../utils/signInInput';
import { AuthHeading } from './AuthHeading';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

function isCodeRefusal(error) {
  return error?.code === 'code_incorrect' || error?.code === 'code_expired';
}

/** `route.params.code` is present when the link in the email opened the screen. */
export function SignInCodeScreen({ navigation, route }) {
  const { email, code: linkCode } = route.params;
  const [code, setCode] = useState(linkCode ?? '');
  const [resendCount, setResendCount] = useState(0);
  const verify = useVerifySignInCode({ onSuccess: playSuccessHaptic, onError: handleRefusal });
  const resend = useRequestSignInCode({ onSuccess: () => setResendCount(resendCount + 1) });
  const { mutate: verifyCode } = verify;
  const error = verify.error ?? resend.error;

  useEffect(() => {
    if (linkCode) {
      verifyCode({ email, code: linkCode });
    }
  }, [verifyCode, email, linkCode]);

  function handleRefusal(refusal) {
    playErrorHaptic();
    if (refusal.code === 'account_not_found') {
      navigation.replace('NoAccount', { email });
    } else if (isCodeRefusal(refusal)) {
      setCode('');
    }
  }

  function handleCodeChange(newCode) {
    if (verify.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    resend.reset();
    if (newCode.length === CODE_LENGTH) {
      verifyCode({ email, code: newCode });
    } else {
      verify.reset();
    }
  }

  function handleResend() {
    setCode('');
    verify.reset();
    resend.mutate(email);
  }

  return (
    <Screen background="surface" header={<StackHeader />}>
      <AuthHeading icon="mail-open-outline" title="Check your email">
        Enter the 6-digit code we sent to <AppText variant="value">{email}</AppText>, or tap the
        link in the email.
      </AuthHeading>
      <CodeInput
        value={code}
        hasError={isCodeRefusal(error)}
        autoFocus={!linkCode}
        onChangeCode={handleCodeChange}
      />
      {error && <Notice tone="danger" message={error.message} />}
      {resend.isSuccess && <Notice tone="success" message="We sent you a new code." />}
      <Button
        label={verify.error?.isOutcomeUnknown ? 'Try again' : 'Sign in'}
        disabled={code.length < CODE_LENGTH}
        isLoading={verify.isPending}
        onPress={() => verifyCode({ email, code })}
        style={styles.submit}
      />
      <ResendCodeButton
        key={resendCount}
        skipsDelay={verify.error?.code === 'code_expired' || resend.isPending}
        isSending={resend.isPending}
        onResend={handleResend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: 12 },
});
