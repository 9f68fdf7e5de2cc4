import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';

import { createQueryClient } from '../../src/api/queryCache';
import { ToastHost } from '../../src/components/ToastHost';
import { ServicesContext } from '../../src/context/ServicesContext';
import { prepareTest } from './prepareTest';

const Stack = createStackNavigator();

// Listed rather than imported, so that a screen's test does not load every other screen.
const STUB_ROUTE_NAMES = [
  ...['Previous', 'Tabs', 'Wallet', 'Payments', 'Instalments', 'Settings'],
  ...['SignIn', 'SignInCode', 'NoAccount', 'BusinessPicker', 'Inbox', 'DataDeletion'],
  ...['Activity', 'AddFunds', 'AutoRefill', 'LowBalanceAlert', 'SavedCards', 'StatementExport'],
  ...['InvoiceCapture', 'WaitingInvoices', 'InvoiceReview', 'InvoiceDocument'],
  ...['PaymentOptions', 'PaymentDetail', 'InstalmentDetail'],
];

function StubScreen() {
  return null;
}

/**
 * Renders `component` above a route named 'Previous'. Every other route is blank, unless `routes`
 * gives it a component. The remaining options are those of `prepareTest`.
 */
export async function renderScreen(component, { params, routes = [], ...options } = {}) {
  const context = await prepareTest(options);
  const queryClient = createQueryClient({ retry: false });
  const navigationRef = createNavigationContainerRef();
  const stubRoutes = STUB_ROUTE_NAMES.filter(
    (name) => !routes.some((route) => route.name === name),
  ).map((name) => ({ name, component: StubScreen }));

  await renderAsync(
    <ServicesContext value={context.services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            {[...stubRoutes, ...routes, { name: 'Subject', component }].map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </QueryClientProvider>
    </ServicesContext>,
  );

  function getCurrentRoute() {
    const route = navigationRef.getCurrentRoute();
    return { name: route.name, params: route.params };
  }

  return { ...context, queryClient, navigationRef, getCurrentRoute };
}
