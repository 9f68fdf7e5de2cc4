import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { SectionStates } from './SectionStates';

/** A titled preview of a list query, which loads and fails apart from the rest of the Wallet. */
export function WalletSection({ title, query, emptyRow, renderRow, onSeeAll }) {
  const isEmpty = query.data?.items.length === 0;
  return (
    <>
      <SectionHeader title={title} actionLabel={isEmpty ? null : 'See all'} onAction={onSeeAll} />
      <SectionStates
        query={query}
        subject={`your ${title.toLowerCase()}`}
        skeleton={<SkeletonList rowCount={3} />}
      >
        {({ items }) => <ListCard>{isEmpty ? emptyRow : items.map(renderRow)}</ListCard>}
      </SectionStates>
    </>
  );
}
