import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { holdsDraft } from '../utils/indentForm';
import { useProfile, useWorkspace } from './useWorkspace';

/** The server's side of the editor. `saved` is the draft as the server last had it, once there is one. */
export function useIndentSaving(opened) {
  const navigation = useNavigation();
  const { api, indents } = useWorkspace();
  const userId = useProfile().id;
  const [saved, setSaved] = useState(opened);
  const unanswered = useRef(null);

  /** A create whose reply was lost may have made the draft. An older draft of that number holds other things. */
  async function findMade(sent) {
    const { items } = await api.listIndents({ status: 'draft' });
    const namesake = items.find(({ number, createdBy }) => number === sent.number && createdBy === userId);
    return namesake && holdsDraft(await api.getIndent(namesake.id), sent) ? namesake : null;
  }

  async function create(draft) {
    const made = unanswered.current && (await findMade(unanswered.current));
    if (made) return api.updateIndent(made.id, draft);
    return api.createIndent(draft).catch((failure) => {
      unanswered.current = failure.definite ? null : draft;
      throw failure;
    });
  }

  return {
    saved,
    setSaved,
    async store(draft) {
      const stored = await indents.change(saved?.id, (id) =>
        id ? api.updateIndent(id, draft) : create(draft),
      );
      setSaved(stored);
      navigation.setParams({ id: stored.id });
      return stored;
    },
    release: ({ id }) => indents.change(id, api.releaseIndent),
  };
}
