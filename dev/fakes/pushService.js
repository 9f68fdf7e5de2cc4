import uuid from 'react-native-uuid';

const POLL_INTERVAL_MS = 2_000;

/**
 * A PushService that a test drives with `emitPush(push)` and `tapPush(push)`, where a push is
 * `{ title, body, data }`. Set `isAllowed` to false to simulate a refused permission.
 */
export function createFakePushService({ onRegister } = {}) {
  const pushToken = `dev-${uuid.v4()}`;
  const listeners = new Set();
  let isRegistered = false;

  const pushService = {
    isAllowed: true,
    async register(api) {
      if (!pushService.isAllowed) {
        return 'denied';
      }
      await api.PATCH('/me/push-token', { body: { pushToken, platform: 'ios' } });
      if (!isRegistered) {
        isRegistered = true;
        onRegister?.(pushToken);
      }
      return 'registered';
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPush: (push) => listeners.forEach((listener) => listener({ ...push, wasTapped: false })),
    tapPush: (push) => listeners.forEach((listener) => listener({ ...push, wasTapped: true })),
  };
  return pushService;
}

/** Emits each push that the dev server records for `pushToken`. */
export function pollControlApi({ controlUrl, pushToken, pushService }) {
  const emittedIds = new Set();

  async function emitNewPushes() {
    // The control API listens on loopback only, so a phone never reaches it.
    const pushes = await fetch(`${controlUrl}/pushes?token=${pushToken}`)
      .then((response) => (response.ok ? response.json() : []))
      .catch(() => []);
    for (const push of pushes.filter(({ id }) => !emittedIds.has(id))) {
      emittedIds.add(push.id);
      pushService.emitPush(push);
    }
    setTimeout(emitNewPushes, POLL_INTERVAL_MS);
  }

  emitNewPushes();
}
