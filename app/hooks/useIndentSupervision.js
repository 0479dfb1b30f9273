import { useState } from 'react';
import { may } from '../../rules/roles';
import { announce } from '../utils/announce';
import { useAction } from './useAction';
import { useProfile, useWorkspace } from './useWorkspace';

/** Assigning and cancelling. `asking` is "assignee", "cancel" or null; `onChanged` gets the changed indent. */
export function useIndentSupervision({ id, status, number }, onChanged) {
  const { api, indents } = useWorkspace();
  const manages = may(useProfile(), 'manageIndents');
  const [asking, setAsking] = useState(null);
  const change = useAction(async (call, news) => {
    setAsking(null);
    const changed = await indents.change(id, call);
    announce(news);
    onChanged?.(changed);
  });

  const isWaiting = status === 'draft' || status === 'ready';
  return {
    canAssign: manages && (isWaiting || status === 'picking'),
    isWaiting,
    asking,
    ask: setAsking,
    dismiss: () => setAsking(null),
    busy: change.busy,
    failure: change.failure,
    assign: (user) =>
      change.run(
        () => api.assignIndent(id, user?.id ?? null),
        user ? `Assigned to ${user.displayName}` : 'Assigned to nobody',
      ),
    cancel: () => change.run(api.cancelIndent, `${number} cancelled`),
  };
}
