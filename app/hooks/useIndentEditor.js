import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveTemplates } from '../redux/workSlice';
import { announce } from '../utils/announce';
import { draftOf, formOf, formProblems, refusedFields } from '../utils/indentForm';
import { useAction } from './useAction';
import { useEditorLines } from './useEditorLines';
import { useIndentSaving } from './useIndentSaving';
import { useLeaveGuard } from './useLeaveGuard';
import { useWorkRefresh } from './useWorkRefresh';

const hasAny = (problems) => Object.keys(problems).length > 0;

/** Edits `opened`, a draft, or a new indent if there is none. `onFault` gets the problems that stop a save. */
export function useIndentEditor(opened, onFault) {
  const navigation = useNavigation();
  const saving = useIndentSaving(opened);
  const [initialValues] = useState(() => formOf(opened));
  // Problems show only from a save that they stopped until the next that succeeds.
  const [stopped, setStopped] = useState(false);
  const form = useFormik({ initialValues, validate: formProblems, validateOnChange: stopped });
  const { values } = form;
  const [savedValues, setSavedValues] = useState(values);
  const [lastTried, setLastTried] = useState(null);
  const unsaved = values !== savedValues;
  const guard = useLeaveGuard(unsaved);
  useWorkRefresh();

  const leaveFor = (show) =>
    guard.withoutAsking(() => navigation.popTo('Tabs', { screen: 'Indents', params: { show } }));

  async function send(step) {
    const stored = await saving.store(draftOf(values));
    setSavedValues(values);
    setStopped(false);
    if (step === 'save') return announce('Draft saved');
    await saving.release(stored);
    announce(`${stored.number} released`);
    leaveFor('ready');
  }

  function stopAt(problems) {
    setStopped(true);
    form.setErrors(problems);
    onFault(problems);
  }

  const submit = useAction(async (step) => {
    setLastTried(step);
    const problems = await form.validateForm();
    if (hasAny(problems)) return stopAt(problems);
    await send(step).catch((failure) => {
      // It is no longer a draft, perhaps by a Release whose reply was lost, and there are no edits to keep.
      if (failure.code === 'wrong_status' && !unsaved)
        return navigation.replace('Indent', { id: saving.saved.id });
      const refused = refusedFields(failure, values);
      if (!hasAny(refused)) throw failure;
      stopAt(refused);
    });
  });

  return {
    saved: saving.saved,
    values,
    unsaved,
    problems: form.errors,
    set: form.setFieldValue,
    templates: useSelector(selectActiveTemplates),
    lines: useEditorLines(form),
    /** The step under way: "save" or "release". */
    busyWith: submit.busy && lastTried,
    failure: submit.failure,
    save: () => submit.run('save'),
    release: () => submit.run('release'),
    onSupervised: (indent) => (indent.status === 'cancelled' ? leaveFor('draft') : saving.setSaved(indent)),
    guard,
  };
}
