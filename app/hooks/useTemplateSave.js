import { codeKey } from '../../rules/codes';
import { templateChanges } from '../../rules/templateChanges';
import { contentOf } from '../utils/templateForm';
import { useAction } from './useAction';
import { useFormActions, useFormPart } from './useTemplateForm';
import { useShowTemplate, useTemplates } from './useTemplates';
import { useWorkspace } from './useWorkspace';

/** What saving the open editor would do, and the action that does it. */
export function useTemplateSave(finish) {
  const { api, keptEdits } = useWorkspace();
  const actions = useFormActions();
  const show = useShowTemplate();
  // This reads the list again, so a newer version usually comes to light before anything is sent.
  const listed = useTemplates().data ?? [];
  const { id, base, ...typed } = useFormPart(({ id, base, name, questions }) => ({
    id,
    base,
    name,
    questions,
  }));
  const content = contentOf(typed);

  function onSaved(template) {
    keptEdits.keep(id, null);
    actions.saved(template);
    show(template);
    finish(`Saved as version ${template.version}`);
  }

  function onFailure(failure) {
    if (failure.code === 'stale') {
      actions.overtaken(failure.body.template);
      show(failure.body.template);
    } else if (failure.code === 'not_found') {
      actions.vanished();
    } else {
      throw failure;
    }
  }

  const save = useAction((active) => {
    actions.sending();
    const saving = base
      ? api.updateTemplate(id, { ...content, version: base.version })
      : api.createTemplate({ ...content, active, clientId: id });
    return saving.then(onSaved, onFailure);
  });

  return {
    save,
    dismiss: () => !save.busy && actions.saveDismissed(),
    version: (base?.version ?? 0) + 1,
    count: content.questions.length,
    changes: base && templateChanges(base, content),
    inactive: listed.some((other) => other.id === id && !other.active),
    nameIsTaken: listed.some((other) => other.id !== id && codeKey(other.name) === codeKey(content.name)),
  };
}
