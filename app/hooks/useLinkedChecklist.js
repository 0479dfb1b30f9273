import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { selectActiveTemplates, selectDrafts } from '../redux/workSlice';
import { useAction } from './useAction';
import { useRead } from './useRead';
import { useWorkspace } from './useWorkspace';

/** The checklist that follows a picked indent. It stays `due` to its picker until one has been submitted. */
export function useLinkedChecklist(id, { indent, isMine }) {
  const navigation = useNavigation();
  const store = useStore();
  const { drafts, tryNow } = useWorkspace();
  const templateId = indent?.checklistTemplateId;
  const follows = Boolean(templateId) && indent.status === 'picked';
  const submitted = useRead(
    ['runs', 'ofIndent', id],
    (api) => api.listRuns({ status: 'submitted', indentId: id, templateId }),
    { enabled: follows },
  );
  const record = submitted.data?.items[0];

  function findOrStart() {
    const linked = selectDrafts(store.getState()).filter((draft) => draft.indentId === id && !draft.ended);
    const own = linked.find((draft) => draft.templateId === templateId);
    const template = selectActiveTemplates(store.getState())?.find((active) => active.id === templateId);
    return template && !own ? drafts.start(template, indent) : (own ?? linked[0])?.id;
  }

  const open = useAction(async () => {
    // The template may be newer than this device's copy, and the draft may have begun on another device.
    if (templateId) await tryNow();
    const draftId = findOrStart();
    if (!draftId && templateId) throw new Error('The checklist for this indent is not available');
    if (draftId && navigation.isFocused()) navigation.replace('Fill', { id: draftId });
  });

  return {
    open,
    due: follows && isMine && !submitted.loading && !record,
    openRecord: record && (() => navigation.navigate('Record', { id: record.id })),
  };
}
