import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LIMITS } from '../../rules/limits';
import { outlineProblems } from '../../rules/templates';
import { selectUnsaved } from '../redux/templateFormSlice';
import { announce } from '../utils/announce';
import { findQuestions, isFaulty } from '../utils/templateForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useFormActions, useFormPart } from './useTemplateForm';
import { useWorkspace } from './useWorkspace';

const selectOutline = (form) => ({
  id: form.id,
  version: form.base?.version,
  count: form.questions.length,
  unsaved: selectUnsaved(form) !== null,
  countProblem: form.checked ? outlineProblems(form).questions : null,
  faults: form.checked ? form.questions.filter(isFaulty).length : 0,
  opened: form.opened,
  removed: form.removed,
  confirming: form.confirming,
  news: form.news,
});

/** Holds nothing that is typed into the template, so that a keystroke never draws the form again. */
export function useTemplateEditor() {
  const navigation = useNavigation();
  const { keptEdits } = useWorkspace();
  const actions = useFormActions();
  const outline = useFormPart(selectOutline);
  const [aside, setAside] = useState(null);
  const guard = useLeaveGuard(outline.unsaved || aside !== null);

  // The search and the preview give way to the form on Back, and as soon as anything leads to a question.
  if (aside && (guard.asking || aside.from !== outline.opened)) {
    setAside(null);
    guard.stay();
  }
  const { sought, previewing } = aside ?? {};
  const stepAside = (view) => setAside({ ...view, from: outline.opened });

  const ids = useFormPart(({ questions }) =>
    (sought ? findQuestions(questions, sought) : questions).map(({ id }) => id),
  );

  function finish(outcome) {
    announce(outcome);
    if (navigation.isFocused()) guard.withoutAsking(() => navigation.popTo('Tabs', { screen: 'Templates' }));
  }

  return {
    ...outline,
    ids,
    sought,
    seek: (text) => stepAside({ sought: text }),
    previewing,
    preview: () => stepAside({ previewing: true }),
    backToForm: () => setAside(null),
    undoRemoval: () => actions.putBack(),
    add() {
      if (outline.count < LIMITS.questions) actions.added();
      else announce(`A template holds ${LIMITS.questions} questions at most`, 'danger');
    },
    save() {
      if (outline.unsaved || !outline.version) actions.saveAsked();
      else finish(`No changes. It stays version ${outline.version}.`);
    },
    finish,
    guard: {
      ...guard,
      leave() {
        keptEdits.keep(outline.id, null);
        guard.leave();
      },
    },
  };
}
