import { screen, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/fakes/pushService';
import { buildInbox, buildNotification } from '../../../dev/fakes/server/account';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { InboxScreen } from './InboxScreen';

const notification = buildNotification({ title: 'Payment failed' });

function renderInbox(notifications, options) {
  const server = createFakeServer();
  server.setResponse('GET /notifications', buildInbox(notifications));
  return renderScreen(InboxScreen, { server, ...options });
}

function findNotification() {
  return screen.findByRole('button', { name: /^Payment failed/ });
}

test('opens the payment of a failed debit', async () => {
  const { user, getCurrentRoute } = await renderInbox([notification]);

  await user.press(await findNotification());

  expect(getCurrentRoute()).toEqual({
    name: 'PaymentDetail',
    params: { paymentId: notification.targetId },
  });
});

test('marks an opened item as read', async () => {
  const { user, server } = await renderInbox([notification]);

  await user.press(await findNotification());

  await waitFor(() =>
    expect(server.getRequests('POST /notifications/{id}/read')).toMatchObject([
      { params: { id: notification.id } },
    ]),
  );
});

test('stops asking for action once the cause is resolved', async () => {
  await renderInbox([{ ...notification, needsAction: false }]);

  await findNotification();

  expect(screen.queryByText('Needs you')).toBeNull();
  expect(screen.queryByText('Fix this')).toBeNull();
});

test('marks everything as read', async () => {
  const { user, server } = await renderInbox([notification]);
  const markAllButton = await screen.findByRole('button', { name: 'Mark all as read' });
  server.setResponse(
    'GET /notifications',
    buildInbox([{ ...notification, readAt: notification.createdAt }]),
  );

  await user.press(markAllButton);

  await waitFor(() => expect(screen.queryByRole('button', { name: /Unread/ })).toBeNull());
  expect(server.getRequests('POST /notifications/read')).toHaveLength(1);
});

test('lists items when push is denied, and says how to turn it on', async () => {
  const pushService = Object.assign(createFakePushService(), { isAllowed: false });

  await renderInbox([notification], { services: { pushService } });

  expect(await findNotification()).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Turn them on in Settings' })).toBeOnTheScreen();
});

test('says what will appear in an empty inbox', async () => {
  await renderInbox([]);

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test('loads on retry after a failure', async () => {
  const server = createFakeServer();
  server.failRoute('GET /notifications');
  const { user } = await renderScreen(InboxScreen, { server });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.setResponse('GET /notifications', buildInbox([notification]));

  await user.press(retryButton);

  expect(await findNotification()).toBeOnTheScreen();
});

test('keeps the items and shows their age while offline', async () => {
  const { setOnline } = await renderInbox([notification]);
  await findNotification();

  await setOnline(false);

  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  expect(await findNotification()).toBeOnTheScreen();
});
