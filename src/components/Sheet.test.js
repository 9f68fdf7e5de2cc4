import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderScreen } from '../../dev/testing/renderScreen';
import { Sheet } from './Sheet';

async function renderSheet(props) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderScreen(() => <Sheet isVisible title="Details" onClose={onClose} {...props} />);
  await screen.findByText('Details');
  const listeners = addListener.mock.calls.map(([, listener]) => listener);
  const pressBack = () => act(async () => listeners.findLast((listener) => listener()));
  return { onClose, pressBack };
}

afterEach(() => jest.restoreAllMocks());

test('closes on Android back', async () => {
  const { onClose, pressBack } = await renderSheet();

  await pressBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open on Android back while it is not dismissible', async () => {
  const { onClose, pressBack } = await renderSheet({ isDismissible: false });

  await pressBack();

  expect(onClose).not.toHaveBeenCalled();
});
