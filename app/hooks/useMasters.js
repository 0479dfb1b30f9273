import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { usePagedRead, useRead } from './useRead';
import { useSettled } from './useSettled';
import { useProfile, useWorkspace } from './useWorkspace';

const CALLS = {
  items: { list: 'listItems', get: 'getItem', create: 'createItem', update: 'updateItem' },
  locations: {
    list: 'listLocations',
    get: 'getLocation',
    create: 'createLocation',
    update: 'updateLocation',
  },
  users: { list: 'listUsers', get: 'getUser', create: 'createUser', update: 'updateUser' },
};

export function useMasterList({ name }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const q = useSettled(text.trim());
  const read = usePagedRead(['masters', name, q], (api, cursor) => api[CALLS[name].list]({ q, cursor }), {
    placeholderData: keepPreviousData,
    ...(q && { persister: undefined }),
  });
  return {
    read,
    text,
    setText,
    asked: q,
    show: (show) => navigation.setParams({ show }),
    edit: (id) => navigation.navigate('MasterEditor', { kind: name, id }),
    add: () => navigation.navigate('MasterEditor', { kind: name }),
  };
}

/** Never the device's copy: a form must start from what the server holds. Without an `id` it reads nothing. */
export const useMasterRecord = ({ name }, id) =>
  useRead(['master', id], (api) => api[CALLS[name].get](id), {
    enabled: Boolean(id),
    persister: undefined,
    gcTime: 0,
  });

/** Gives the function that changes `record`, or creates one if there is none. */
export function useMasterWrite({ name }, record) {
  const { api, reads, tryNow } = useWorkspace();
  const profile = useProfile();
  const { create, update } = CALLS[name];

  return async (fields) => {
    const saved = await (record ? api[update](record.id, fields) : api[create](fields));
    if (record) reads.client.setQueryData(['master', saved.id], saved);
    reads.refresh(['masters', name]);
    // The session learns of its new name, its new role or its end from the server.
    if (saved.id === profile.id) tryNow();
    return saved;
  };
}
