import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { prepareTest } from './prepareTest';

/** Mounts the whole app, as at a cold start. The options are those of `prepareTest`. */
export async function renderApp(options = {}) {
  const context = await prepareTest(options);
  // A timer's act() can end an awaited act() early, and the first responses would then be outside it.
  render(<App services={context.services} />);
  await screen.findAllByText(/\S/);
  return context;
}
