import { ListCard } from '../../components/ListCard';
import { LoadingState } from '../../components/LoadingState';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { SectionError } from './SectionError';

function SectionBody({ title, query, emptyRow, renderRow }) {
  if (query.data) {
    const { items } = query.data;
    return <ListCard>{items.length > 0 ? items.map(renderRow) : emptyRow}</ListCard>;
  }
  if (query.isError || query.isPaused) {
    return <SectionError subject={`your ${title.toLowerCase()}`} query={query} />;
  }
  return (
    <LoadingState>
      <SkeletonList rowCount={3} />
    </LoadingState>
  );
}

/** A titled preview of a list query, which loads and fails apart from the rest of the Wallet. */
export function WalletSection({ onSeeAll, ...bodyProps }) {
  return (
    <>
      <SectionHeader title={bodyProps.title} actionLabel="See all" onAction={onSeeAll} />
      <SectionBody {...bodyProps} />
    </>
  );
}
