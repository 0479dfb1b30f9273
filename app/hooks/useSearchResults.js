import { isSearchable } from '../../rules/search';
import { useRead } from './useRead';
import { useSettled } from './useSettled';

/** Each query has a key of its own, so a slow reply can never stand in for a newer one. */
export function useSearchResults(text, field) {
  const q = useSettled(text.trim());
  return useRead(['search', field, q], (api) => api.search({ q, field }), {
    enabled: isSearchable(q),
    persister: undefined,
  });
}
