import { renderAsync } from '@testing-library/react-native';

import { App } from '../../App';
import { prepareTest } from './prepareTest';

/** Mounts the whole app, as at a cold start. The options are those of `prepareTest`. */
export async function renderApp(options = {}) {
  const context = await prepareTest(options);
  await renderAsync(<App services={context.services} />);
  return context;
}
