import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../dev/testing/renderScreen';
import { ErrorBoundary } from './ErrorBoundary';

const error = new Error('render failed');

async function renderFailingScreen() {
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw error;
  });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const context = await renderScreen(() => (
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>
  ));
  return { ...context, onError, Content };
}

test('reports a rendering error and shows the recovery screen', async () => {
  const { onError } = await renderFailingScreen();

  expect(onError).toHaveBeenCalledWith(error);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('mounts the app again on request', async () => {
  const { user, Content } = await renderFailingScreen();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Reopen Billwren' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
