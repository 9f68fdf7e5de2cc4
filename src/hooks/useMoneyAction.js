import { onlineManager, useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';

import { findRecord, useMoneyActionStore } from '../stores/moneyActionStore';
import { playErrorHaptic } from '../utils/haptics';
import { useApi } from './useApi';
import { useBusinessCache } from './useBusinessQuery';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

const BUSINESS_RULE_STATUSES = [409, 422];

const STORAGE_FAILURE_MESSAGE =
  "Your phone couldn't save this request, so nothing was sent. Free up some storage and try again.";

/**
 * Sends a POST that moves money. The request and its idempotency key are on disk before the first
 * attempt, and every later attempt in the same `scope` repeats them until the outcome is known.
 * Only `submitRequest` and `checkAgain` send anything.
 */
export function useMoneyAction(scope, { onSuccess, onError } = {}) {
  const api = useApi();
  const cache = useBusinessCache();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const businessId = useSession().business.id;
  const record = useMoneyActionStore((state) => findRecord(state, businessId, scope));
  const [wasBlocked, setWasBlocked] = useState(false);

  const mutationKey = ['moneyAction', businessId, scope];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (attempt) =>
      attempt.isRepeat ? repeatRequest(api, attempt.record) : sendRequest(api, attempt.record),
    onError: () => {
      playErrorHaptic();
    },
    onSettled: () => {
      cache.invalidate();
    },
  });
  const isPending = useIsMutating({ mutationKey }) > 0 || mutation.isPending;
  const isRepeating = mutation.isPending && mutation.variables.isRepeat;

  function requireConnection() {
    const isConnected = onlineManager.isOnline();
    setWasBlocked(!isConnected);
    if (!isConnected) {
      playErrorHaptic();
    }
    return isConnected;
  }

  /** Resolves to `{ result }` or `{ error }`, or to `{}` when the attempt did not start. */
  async function startAttempt(attempt) {
    if (!requireConnection() || queryClient.isMutating({ mutationKey }) > 0) {
      return {};
    }
    try {
      return { result: await mutation.mutateAsync(attempt, { onSuccess, onError }) };
    } catch (error) {
      return { error };
    }
  }

  function submitRequest(request) {
    const storedRecord = findRecord(useMoneyActionStore.getState(), businessId, scope);
    return startAttempt({
      record: storedRecord ?? { ...request, businessId, scope, idempotencyKey: uuid.v4() },
      isRepeat: Boolean(storedRecord),
    });
  }

  function resetStatus() {
    setWasBlocked(false);
    mutation.reset();
  }

  return {
    submitRequest,
    checkAgain: () => startAttempt({ record, isRepeat: true }),
    requireConnection,
    resetStatus,
    isPending,
    isBlockedOffline: wasBlocked && !isOnline,
    isUnconfirmed: Boolean(record) && (isRepeating || !isPending),
    result: mutation.data,
    error: mutation.error?.isOutcomeUnknown ? null : mutation.error,
  };
}

async function sendRequest(api, record) {
  const { addRecord, removeRecord } = useMoneyActionStore.getState();
  addRecord(record);
  try {
    await useMoneyActionStore.flush();
  } catch (cause) {
    removeRecord(record.idempotencyKey);
    throw new Error(STORAGE_FAILURE_MESSAGE, { cause });
  }
  return postRecord(api, record, (error) => error.kind === 'refused' || error.kind === 'offline');
}

function repeatRequest(api, record) {
  return postRecord(api, record, (error) => isRefusalAfterKeyLookup(error, api, record));
}

/**
 * A repeat that the server refuses after looking up its key was never applied, or it would have been
 * replayed. Any other 4xx (session, role, rate limit, a proxy's own) says nothing about the first attempt.
 */
async function isRefusalAfterKeyLookup({ status, code }, api, { businessId }) {
  if (code === 'not_found') {
    // An ended membership gives the same 404, before the lookup.
    return api.GET('/wallet', { businessId }).then(
      () => true,
      () => false,
    );
  }
  return (
    BUSINESS_RULE_STATUSES.includes(status) && Boolean(code) && code !== 'idempotency_key_reused'
  );
}

async function postRecord(api, record, isConclusive) {
  const { path, params, body, businessId, idempotencyKey } = record;
  const { removeRecord } = useMoneyActionStore.getState();
  try {
    const result = await api.POST(path, { params, body, businessId, idempotencyKey });
    removeRecord(idempotencyKey);
    return result;
  } catch (error) {
    if (await isConclusive(error)) {
      removeRecord(idempotencyKey);
    }
    throw error;
  }
}
