import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const registrations = new Map();

/**
 * Creates a persisted zustand store that belongs to the signed-in user. It survives an expired session
 * and a business switch, and is reset at sign-out or when another user signs in.
 *
 * The hook's `flush()` resolves when the latest change is on disk, and rejects if that write failed.
 *
 * @param {string} name Unique; part of the storage key.
 * @param {Function} initializer As for zustand's `create`.
 * @param {object} [options]
 * @param {(state: object) => string | null} [options.getSignOutWarning] What signing out would lose.
 * @param {(state: object, services: object) => unknown} [options.onClear] Releases files before a reset.
 * @param {(state: object) => object} [options.partialize] Selects the state to persist.
 */
export function createUserStore(name, initializer, options = {}) {
  const { getSignOutWarning, onClear, partialize = (state) => state } = options;
  let latestWrite = Promise.resolve();
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItem: (key, value) => {
      latestWrite = AsyncStorage.setItem(key, value);
      // zustand does not handle the rejection; `flush` reports it to callers that depend on the write.
      return Promise.allSettled([latestWrite]);
    },
  };
  const useStore = create(
    persist(initializer, {
      name: `billwren.${name}`,
      storage: createJSONStorage(() => storage),
      partialize,
      skipHydration: true,
    }),
  );
  useStore.flush = () => latestWrite;
  registrations.set(name, { useStore, getSignOutWarning, onClear });
  return useStore;
}

export async function hydrateUserStores() {
  await Promise.all(
    [...registrations.values()].map(({ useStore }) => useStore.persist.rehydrate()),
  );
}

export function getSignOutWarnings() {
  return [...registrations.values()]
    .map(({ useStore, getSignOutWarning }) => getSignOutWarning?.(useStore.getState()))
    .filter(Boolean);
}

/** Resets every store synchronously, without running `onClear`. */
export function resetUserStores() {
  for (const { useStore } of registrations.values()) {
    useStore.setState(useStore.getInitialState(), true);
  }
}

/** Resets every store, even when an `onClear` fails. */
export async function clearUserStores(services) {
  const cleanups = [...registrations.values()].map(async ({ useStore, onClear }) =>
    onClear?.(useStore.getState(), services),
  );
  resetUserStores();
  await Promise.allSettled(cleanups);
}
