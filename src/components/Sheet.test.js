import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet } from './Sheet';

async function renderSheet(props) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isVisible title="Details" onClose={onClose} {...props} />);
  await screen.findByText('Details');
  const pressBack = addListener.mock.lastCall[1];
  return { onClose, pressBack };
}

afterEach(() => jest.restoreAllMocks());

test('closes on Android back', async () => {
  const { onClose, pressBack } = await renderSheet();

  pressBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open on Android back while it is not dismissible', async () => {
  const { onClose, pressBack } = await renderSheet({ isDismissible: false });

  pressBack();

  expect(onClose).not.toHaveBeenCalled();
});
