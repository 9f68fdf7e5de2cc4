import { LoadingState } from '../../components/LoadingState';
import { SectionError } from './SectionError';

/** The states of a query that fills one part of a screen. `subject` names that part in a sentence. */
export function SectionStates({ query, subject, skeleton, children }) {
  if (query.data) {
    return children(query.data);
  }
  if (query.isError || query.isPaused) {
    return <SectionError subject={subject} query={query} />;
  }
  return <LoadingState>{skeleton}</LoadingState>;
}
