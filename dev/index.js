import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { App } from '../App';
import { requestRoute } from '../src/stores/pendingRouteStore';
import { createDevServices } from './createDevServices';
import { SimulatedBiometricPrompt } from './fakes/SimulatedBiometricPrompt';
import { SimulatedPaymentSheet } from './fakes/SimulatedPaymentSheet';
import { SimulatedPushBanner } from './fakes/SimulatedPushBanner';

const services = createDevServices();

// For the browser tests, and for the debugger's console.
globalThis.billwrenDev = { services, navigate: (name, params) => requestRoute({ name, params }) };

function DevApp() {
  return (
    <View style={styles.root}>
      <App services={services} />
      <SimulatedPushBanner pushService={services.pushService} />
      <SimulatedPaymentSheet />
      <SimulatedBiometricPrompt />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

registerRootComponent(DevApp);
