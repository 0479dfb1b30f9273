import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { judgeAnswers } from '../../rules/answers';
import { hasClashes, isReviewed, sameWork } from '../../rules/draft';
import { selectRecord } from '../redux/workSlice';
import { useAction } from './useAction';
import { useOffline, useProfile, useWorkspace } from './useWorkspace';

export function useReview(id, version) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { drafts, tryNow } = useWorkspace();
  const offline = useOffline();
  const draft = useSelector((state) => selectRecord(state, id));
  const [confirming, setConfirming] = useState(null);
  const [refusal, setRefusal] = useState(null);

  // Arriving is what counts as a review. Answers that change while the screen is up need a tap of their own.
  const markShown = () => drafts.review(id, draft);
  const onShown = useEffectEvent(markShown);
  useLayoutEffect(() => {
    if (focused) onShown();
  }, [focused]);

  const submit = useAction(async () => {
    setRefusal(null);
    try {
      const reply = await drafts.submit(id, confirming);
      if (reply.code !== 'ok' && reply.code !== 'changed') setRefusal(reply);
    } finally {
      setConfirming(null);
    }
  });

  const verdict = judgeAnswers(version.questions, draft.answers);
  const reviewed = isReviewed(draft);
  return {
    draft,
    verdict,
    reviewed,
    offline,
    closed: hasClashes(draft),
    userName: useProfile().displayName,
    refusal,
    namedByServer: new Set([...(refusal?.missing ?? []), ...(refusal?.invalid ?? [])]),
    awaitingOutcome: !submit.busy && ['submit', 'check'].includes(draft.request?.type),
    canSubmit: reviewed && verdict.complete && !draft.refusal && !offline,
    confirming: confirming !== null && reviewed && sameWork(confirming, draft),
    askToSubmit: () => setConfirming(draft),
    cancelSubmit: () => setConfirming(null),
    submit,
    markShown,
    reconnect: useAction(tryNow),
    edit: (focus) => navigation.popTo('Fill', { id, focus }),
  };
}
