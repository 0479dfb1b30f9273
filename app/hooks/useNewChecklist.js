import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveTemplates } from '../redux/workSlice';
import { useDraftSummaries } from './useDraftSummaries';
import { useWorkRefresh } from './useWorkRefresh';
import { useWorkspace } from './useWorkspace';

export function useNewChecklist() {
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  const summaries = useDraftSummaries();
  const [offer, setOffer] = useState(null);
  const leaving = useRef(false);

  function openOnce(draftId) {
    if (leaving.current) return;
    leaving.current = true;
    setOffer(null);
    navigation.replace('Fill', { id: draftId() });
  }

  const start = (template) => openOnce(() => drafts.start(template));

  function choose(template) {
    const draft = summaries.find(({ templateId }) => templateId === template.id);
    if (draft && !leaving.current) setOffer({ template, draft });
    else start(template);
  }

  return {
    ...useWorkRefresh(),
    templates: useSelector(selectActiveTemplates),
    choose,
    offer,
    resume: () => openOnce(() => offer.draft.id),
    startAnother: () => start(offer.template),
    dismissOffer: () => setOffer(null),
  };
}
