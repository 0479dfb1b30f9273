import { useState } from 'react';
import { announce } from '../utils/announce';
import { capitalised } from '../utils/wording';
import { useAction } from './useAction';
import { useMasterWrite } from './useMasters';
import { useProfile } from './useWorkspace';

const OWN_ACCOUNT =
  'This is your own account. You will be signed out, and only another administrator can undo that.';

/** Deactivates a record, after asking, or reactivates it. What is typed in its form stays. */
export function useMasterStatus(kind, record) {
  const write = useMasterWrite(kind, record);
  const [asking, setAsking] = useState(false);
  const { busy, failure, run } = useAction(async (active) => {
    setAsking(false);
    await write({ active });
    announce(`${capitalised(kind.noun)} ${active ? 'reactivated' : 'deactivated'}`);
  });

  return {
    busy,
    failure,
    asking,
    consequence: useProfile().id === record.id ? OWN_ACCOUNT : kind.onceDeactivated,
    ask: () => setAsking(true),
    cancel: () => setAsking(false),
    deactivate: () => run(false),
    reactivate: () => run(true),
  };
}
