import { LIMITS } from '../../../rules/limits';
import LoadingCards from '../common/LoadingCards';
import NothingHere from '../common/NothingHere';

export default function NoResults({ search: { tooShort, field, read } }) {
  if (tooShort) {
    return (
      <NothingHere
        icon="search-outline"
        title="Find an indent, a location or an item"
        advice={`Type at least ${LIMITS.searchMin} characters.`}
      />
    );
  }
  if (read.failure) {
    return (
      <NothingHere
        icon="cloud-offline-outline"
        title={read.failure.unreachable ? 'Search needs a connection' : 'The search failed'}
        advice={read.failure.message}
        action={{ label: 'Try again', busy: read.refreshing, onPress: read.refresh }}
      />
    );
  }
  if (!read.data) return <LoadingCards />;
  const advice = `Type the start of a code or a word${field ? ', or turn the filter off' : ''}.`;
  return <NothingHere icon="search-outline" title="No matches" advice={advice} />;
}
