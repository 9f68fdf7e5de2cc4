import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  // Only an API error has a code, and only its message is written for users.
  const message = error?.code ? error.message : 'Something went wrong. Try again in a moment.';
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
