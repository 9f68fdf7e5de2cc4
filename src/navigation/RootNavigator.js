import { ToastHost } from '../components/ToastHost';
import { useQueryLifecycle } from '../hooks/useQueryLifecycle';
import { useQueryScope } from '../hooks/useQueryScope';
import { useSignInLinks } from '../hooks/useSignInLinks';
import { accountRoutes, businessChoiceRoutes, signInRoutes } from './accountRoutes';
import { invoiceRoutes } from './invoiceRoutes';
import { LockGate } from './LockGate';
import { paymentRoutes } from './paymentRoutes';
import { SignedInTasks } from './SignedInTasks';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { walletRoutes } from './walletRoutes';

const businessRoutes = [
  { name: 'Tabs', component: TabNavigator },
  ...walletRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
  ...accountRoutes,
];

function selectRoutes({ userId, businessId }) {
  if (!userId) {
    return signInRoutes;
  }
  return businessId ? businessRoutes : businessChoiceRoutes;
}

export function RootNavigator() {
  const scope = useQueryScope();
  useQueryLifecycle();
  useSignInLinks();

  return (
    <LockGate>
      {/* The key discards every screen and sheet of the previous business in the same frame. */}
      <StackNavigator key={`${scope.userId}/${scope.businessId}`} routes={selectRoutes(scope)} />
      {scope.businessId && <SignedInTasks />}
      <ToastHost />
    </LockGate>
  );
}
