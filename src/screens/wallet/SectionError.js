import { Notice } from '../../components/Notice';

/** Replaces one part of a screen whose own query failed, or is offline with nothing cached. */
export function SectionError({ subject, query }) {
  if (query.isPaused) {
    return <Notice tone="neutral" icon="cloud-offline" message={`Go online to see ${subject}.`} />;
  }
  return (
    <Notice
      tone="neutral"
      message={`We couldn't load ${subject}.`}
      actionLabel="Try again"
      onAction={() => query.refetch()}
    />
  );
}
