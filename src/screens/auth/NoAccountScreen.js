import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { AuthHeading } from './AuthHeading';

export function NoAccountScreen({ navigation, route }) {
  const returnToSignIn = () => navigation.popToTop();

  return (
    <Screen
      background="surface"
      header={<StackHeader onBack={returnToSignIn} />}
      footer={<Button label="Use another email" onPress={returnToSignIn} />}
    >
      <AuthHeading
        icon="person-outline"
        tone="warning"
        title={'No account found.\nSign up on the web'}
      >
        <AppText variant="value">{route.params.email}</AppText> isn&apos;t linked to a business on
        Billwren. Once your account is ready, come back and sign in.
      </AuthHeading>
      <Notice
        title="Does your business already use Billwren?"
        message="Ask its owner to have this email added."
      />
    </Screen>
  );
}
