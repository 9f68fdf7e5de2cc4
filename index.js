import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './src/services/createServices';

const services = createServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});

registerRootComponent(() => <App services={services} />);
