import { useState } from 'react';
import { matchesSearch } from '../../rules/search';
import { useIndentList } from './useIndentList';
import { useSearchResults } from './useSearchResults';

/** Released indents to link a checklist to: those in the cached lists, and any more that a search finds. */
export function useIndentLookup() {
  const [text, setText] = useState('');
  const lists = [useIndentList('picking'), useIndentList('picked'), useIndentList('ready')];
  const searched = useSearchResults(text, 'number');

  const known = [...lists.flatMap((list) => list.items ?? []), ...(searched.data?.indents ?? [])];
  const matching = known.filter((indent) => indent.releasedAt && matchesSearch(text, [indent.number]));
  const held = lists.find((list) => list.items);
  const loading = matching.length === 0 && [...lists, searched].some((read) => read.loading);
  const { failure, savedAt, refreshing } = held ?? lists[0];

  return {
    text,
    setText,
    asked: text,
    read: {
      items:
        held && !loading ? [...new Map(matching.map((indent) => [indent.id, indent])).values()] : undefined,
      loading,
      failure,
      savedAt,
      refreshing,
      refresh: () => lists.forEach((list) => list.refresh()),
    },
  };
}
