import { useCallback, useMemo, useState } from 'react';
import { withEntry } from '../../rules/answers';
import { questionOf } from '../utils/templateForm';
import { useFormPart } from './useTemplateForm';

/** The open editor's questions as they would be saved, with trial answers that go nowhere. */
export function useTemplatePreview() {
  const typed = useFormPart((form) => form.questions);
  const [inputs, setInputs] = useState({});
  return {
    questions: useMemo(() => typed.map(questionOf), [typed]),
    inputs,
    answer: useCallback((id, input) => setInputs((held) => withEntry(held, id, input)), []),
  };
}
