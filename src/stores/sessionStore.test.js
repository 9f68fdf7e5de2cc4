import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  buildBusiness,
  buildSecondBusiness,
  buildSession,
  buildUser,
} from '../../dev/fakes/server/account';
import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { createUserStore } from './createUserStore';
import {
  eraseSession,
  restoreSession,
  startSession,
  suspendSession,
  updateBusinesses,
  useSessionStore,
} from './sessionStore';

const onClear = jest.fn();
const useNoteStore = createUserStore('notes', () => ({ notes: [] }), { onClear });

async function signInWithNote(sessionOverrides) {
  const services = createFakeServices(createFakeServer());
  await startSession(buildSession(sessionOverrides), services);
  useNoteStore.setState({ notes: ['draft'] });
  return services;
}

test('opens the only business at sign-in', async () => {
  await signInWithNote();

  expect(useSessionStore.getState().businessId).toBe(buildBusiness().id);
});

test('opens no business when there are several', async () => {
  await signInWithNote({ businesses: [buildBusiness(), buildSecondBusiness()] });

  expect(useSessionStore.getState().businessId).toBeNull();
});

test('keeps the token out of AsyncStorage', async () => {
  await signInWithNote({ token: 'secret-token' });

  expect(await AsyncStorage.getItem('billwren.session')).not.toContain('secret-token');
});

test('keeps drafts when the same user signs in after a session expires', async () => {
  const services = await signInWithNote();
  await suspendSession(services, 'expired');

  await startSession(buildSession(), services);

  expect(useNoteStore.getState().notes).toEqual(['draft']);
});

test('clears drafts when another user signs in after a session expires', async () => {
  const services = await signInWithNote();
  await suspendSession(services, 'expired');

  await startSession(buildSession({ user: buildUser({ id: 'another-user' }) }), services);

  expect(useNoteStore.getState().notes).toEqual([]);
});

test('erases the token and every store at sign-out, even when a cleanup fails', async () => {
  const services = await signInWithNote();
  onClear.mockRejectedValueOnce(new Error('file is missing'));

  await eraseSession(services);

  expect(onClear).toHaveBeenLastCalledWith({ notes: ['draft'] }, services);
  expect(await AsyncStorage.getItem('billwren.notes')).not.toContain('draft');
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('ignores a keychain token that outlived an uninstall', async () => {
  await restoreSession({ tokenStore: { getToken: async () => 'old-token' } });

  expect(useSessionStore.getState().token).toBeNull();
});

test("does not turn on the account's lock on a phone with nothing enrolled", async () => {
  const services = createFakeServices(createFakeServer());
  services.biometrics.isEnrolled = false;

  await startSession(buildSession({ user: buildUser({ biometricEnabled: true }) }), services);

  expect(useSessionStore.getState().isLockEnabled).toBe(false);
});

test('closes the active business when its membership ends', async () => {
  await signInWithNote();

  updateBusinesses([buildSecondBusiness()]);

  expect(useSessionStore.getState().businessId).toBeNull();
});

test('flush rejects when the last change could not be stored', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  useNoteStore.setState({ notes: ['draft'] });

  await expect(useNoteStore.flush()).rejects.toThrow('disk is full');
});
