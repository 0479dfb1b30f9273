import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveTemplates, selectDrafts } from '../redux/workSlice';
import { useDraftSummaries } from './useDraftSummaries';
import { useWorkRefresh } from './useWorkRefresh';
import { useWorkspace } from './useWorkspace';

export function useNewChecklist() {
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  const held = useSelector(selectDrafts);
  const summaries = useDraftSummaries();
  const [offer, setOffer] = useState(null);
  const [indent, setIndent] = useState(null);
  const leaving = useRef(false);

  function openOnce(draftId) {
    if (leaving.current) return;
    leaving.current = true;
    setOffer(null);
    navigation.replace('Fill', { id: draftId() });
  }

  const start = (template) => openOnce(() => drafts.start(template, indent));

  function choose(template) {
    const begun = held.find(
      ({ templateId, indentId }) => templateId === template.id && (!indent || indentId === indent.id),
    );
    const draft = summaries.find(({ id }) => id === begun?.id);
    if (draft && !leaving.current) setOffer({ template, draft });
    else start(template);
  }

  return {
    ...useWorkRefresh(),
    templates: useSelector(selectActiveTemplates),
    indent,
    setIndent,
    choose,
    offer,
    resume: () => openOnce(() => offer.draft.id),
    startAnother: () => start(offer.template),
    dismissOffer: () => setOffer(null),
  };
}
