import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { may } from '../../rules/roles';
import { usePagedRead } from './useRead';
import { useSettled } from './useSettled';

const LISTS = {
  items: (api, filters) => api.listItems(filters),
  locations: (api, filters) => api.listLocations(filters),
  async pickers(api, filters) {
    const page = await api.listUsers(filters);
    return { ...page, items: page.items.filter((user) => user.active && may(user, 'pick')) };
  },
};

/** One of the masters, narrowed by the server as the user types. */
export function useMasterLookup(master) {
  const [text, setText] = useState('');
  const q = useSettled(text.trim());
  const read = usePagedRead(['lookup', master, q], (api, cursor) => LISTS[master](api, { q, cursor }), {
    persister: undefined,
    placeholderData: keepPreviousData,
  });
  return { text, setText, asked: q, read };
}
