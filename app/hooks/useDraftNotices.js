import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectNewestFor, selectRecord } from '../redux/workSlice';
import { useWorkspace } from './useWorkspace';

function selectNotices(state, id) {
  const draft = selectRecord(state, id);
  if (!draft) return {};
  const newest = selectNewestFor(state, draft);
  const broughtIn = Object.values(draft.broughtIn);
  const added = broughtIn.filter((how) => how === 'added').length;
  return {
    newest,
    offersVersion: newest?.version > Math.max(draft.templateVersion, draft.keptDespite ?? 0),
    canMove: newest?.version > draft.templateVersion,
    refusal: draft.refusal,
    linked: draft.indentId !== null,
    added,
    changed: broughtIn.length - added,
    clashes: Object.keys(draft.clashes).length,
  };
}

/** What has happened to a draft besides its user's edits, and the ways forward. */
export function useDraftNotices(id) {
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  const notices = useSelector((state) => selectNotices(state, id), shallowEqual);
  const started = useRef(false);

  return {
    ...notices,
    retry: () => drafts.retry(id),
    unlink: () => drafts.unlink(id),
    keepVersion: () => drafts.keepVersion(id, notices.newest.version),
    reconsider: () => drafts.keepVersion(id, null),
    startNewest() {
      if (started.current) return;
      started.current = true;
      navigation.replace('Fill', { id: drafts.startVersion(id, notices.newest) });
    },
  };
}
