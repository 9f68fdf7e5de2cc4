import { ApiError } from '../api/ApiError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  // Only an ApiError's message is written for users.
  const message =
    error instanceof ApiError ? error.message : 'Something went wrong. Try again in a moment.';
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="We couldn't load this"
      message={message}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
