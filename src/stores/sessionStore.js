import { clearUserStores, createUserStore, hydrateUserStores } from './createUserStore';

/**
 * `token` is null when signed out. After a 401, `user` remains, to identify whose drafts are stored.
 * `endReason` is 'expired' or 'deleted' when the server ended the session, and 'locked' when the user
 * left the lock screen to sign in by email.
 */
export const useSessionStore = createUserStore(
  'session',
  () => ({
    token: null,
    user: null,
    businesses: [],
    businessesUpdatedAt: 0,
    businessId: null,
    isLockEnabled: false,
    endReason: null,
  }),
  {
    // The token is kept only in the keychain.
    partialize: ({ token, ...persistedState }) => persistedState,
    onClear: (state, { fileCache }) => fileCache.deleteFiles(),
  },
);

export function selectQueryScope({ token, user, businessId }) {
  return token ? { userId: user.id, businessId } : { userId: null, businessId: null };
}

export async function restoreSession({ tokenStore }) {
  const [token] = await Promise.all([tokenStore.getToken(), hydrateUserStores()]);
  const { user, endReason } = useSessionStore.getState();
  // The iOS keychain outlives an uninstall, so a token counts only beside its stored user.
  if (token && user && !endReason) {
    useSessionStore.setState({ token });
  }
}

/** @param {import('../api/schema').components['schemas']['Session']} session */
export async function startSession({ token, user, businesses }, services) {
  if (useSessionStore.getState().user?.id !== user.id) {
    await clearUserStores(services);
  }
  await services.tokenStore.setToken(token);
  const { isEnrolled } = await services.biometrics.getCapability();
  useSessionStore.setState({
    token,
    user,
    businesses,
    businessesUpdatedAt: Date.now(),
    businessId: businesses.length === 1 ? businesses[0].id : null,
    isLockEnabled: user.biometricEnabled && isEnrolled,
    endReason: null,
  });
}

/** Returns to Sign-in and keeps the user's drafts. */
export async function suspendSession({ tokenStore }, endReason) {
  useSessionStore.setState({ token: null, businesses: [], businessId: null, endReason });
  await tokenStore.deleteToken();
}

/** Returns to Sign-in and removes everything that the user stored on the phone. */
export async function eraseSession(services, endReason = null) {
  const clearing = clearUserStores(services);
  useSessionStore.setState({ endReason });
  await Promise.all([clearing, services.tokenStore.deleteToken()]);
}

export function switchBusiness(businessId) {
  useSessionStore.setState({ businessId });
}

/** Deselects the active business when the user is no longer a member of it. */
export function updateBusinesses(businesses) {
  useSessionStore.setState(({ businessId }) => ({
    businesses,
    businessesUpdatedAt: Date.now(),
    businessId: businesses.some(({ id }) => id === businessId) ? businessId : null,
  }));
}

export function setLockEnabled(isLockEnabled) {
  useSessionStore.setState({ isLockEnabled });
}
