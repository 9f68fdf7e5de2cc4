import { onlineManager } from '@tanstack/react-query';
import { act, userEvent } from '@testing-library/react-native';

import { startSession, switchBusiness, useSessionStore } from '../../src/stores/sessionStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildBusiness, buildSession } from '../fakes/server/account';
import { createFakeServer } from '../fakes/server/createFakeServer';

/**
 * Prepares the fakes and the session for `renderScreen` and `renderApp`. `services` replaces single
 * fakes and `session` single fields of the session. The first business is active.
 */
export async function prepareTest({
  server = createFakeServer(),
  services: serviceOverrides,
  session: sessionOverrides,
  role,
  isSignedIn = true,
  isOnline = true,
}) {
  const services = { ...createFakeServices(server), ...serviceOverrides };
  const session = buildSession({
    ...(role && { businesses: [buildBusiness({ role })] }),
    ...sessionOverrides,
  });
  if (role || sessionOverrides?.businesses) {
    server.setResponse('GET /businesses', { items: session.businesses });
  }
  if (isSignedIn) {
    // As a returning user, so that stores which the test has filled are kept.
    useSessionStore.setState({ user: session.user });
    await startSession(session, services);
    switchBusiness(session.businesses[0]?.id ?? null);
  }
  onlineManager.setOnline(isOnline);

  return {
    server,
    services,
    user: userEvent.setup(),
    setOnline: (isNowOnline) => act(async () => onlineManager.setOnline(isNowOnline)),
  };
}
