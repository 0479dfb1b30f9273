import BigButton from './BigButton';
import CardList, { Spaced } from './CardList';
import NothingHere from './NothingHere';
import ReadStatus from './ReadStatus';

/** A usePagedRead as cards, with all its states. `empty` is NothingHere's props. */
export default function PagedList({ read, empty, above, ...list }) {
  const hasHeader = above || read.loading || read.failure;
  return (
    <CardList
      read={read}
      data={read.items ?? []}
      above={
        hasHeader ? (
          <Spaced>
            {above}
            <ReadStatus read={read} />
          </Spaced>
        ) : null
      }
      below={
        read.hasMore ? (
          <BigButton look="plain" label="Show more" busy={read.loadingMore} onPress={read.loadMore} />
        ) : null
      }
      ListEmptyComponent={read.items ? <NothingHere {...empty} /> : null}
      onEndReached={read.loadMore}
      {...list}
    />
  );
}
