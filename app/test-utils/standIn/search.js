import { LIMITS } from '../../../rules/limits';
import { Refusal } from '../../../rules/refusals';
import { isSearchable, lineTexts, matchesSearch } from '../../../rules/search';
import { headerOf, visibleIndents } from './indents';

function search(context, { q, field }) {
  if (!isSearchable(q)) throw new Refusal('bad_request', { field: 'q' });
  const found = visibleIndents(context).flatMap((indent) => {
    const byNumber = (field ?? 'number') === 'number' && matchesSearch(q, [indent.number]);
    const lines = indent.lines
      .filter((line) => matchesSearch(q, lineTexts(line, field)))
      .map((line) => ({ ...line, indentNumber: indent.number }));
    return byNumber ? [headerOf(context.tables, indent), ...lines] : lines;
  });
  const shown = found.slice(0, LIMITS.searchResults);
  return {
    indents: shown.filter((row) => !row.indentId),
    lines: shown.filter((row) => row.indentId),
    capped: found.length > shown.length,
  };
}

export const searchHandlers = { search: ['pick', search] };
