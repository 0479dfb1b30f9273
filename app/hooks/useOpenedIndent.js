import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRead } from './useRead';

/** The draft that the editor was opened on: from the server, never a copy, and only once. */
export function useOpenedIndent() {
  const navigation = useNavigation();
  // The first save of a new indent puts its id in the route, which must not open it afresh.
  const [id] = useState(useRoute().params?.id);
  const [draft, setDraft] = useState();
  const read = useRead(['indentToEdit', id], (api) => api.getIndent(id), {
    enabled: Boolean(id) && !draft,
    persister: undefined,
    gcTime: 0,
  });
  const status = draft ? 'draft' : read.data?.status;
  if (status === 'draft' && !draft) setDraft(read.data);

  useEffect(() => {
    if (status && status !== 'draft') navigation.replace('Indent', { id });
  }, [status, navigation, id]);

  return { ready: !id || Boolean(draft), draft, read };
}
