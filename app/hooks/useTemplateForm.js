import { bindActionCreators } from '@reduxjs/toolkit';
import { createContext, useMemo } from 'react';
import { createSelectorHook, createStoreHook, shallowEqual } from 'react-redux';
import { LIMITS } from '../../rules/limits';
import { outlineProblems } from '../../rules/templates';
import { formActions, selectPosition } from '../redux/templateFormSlice';

export const FormContext = createContext(null);

export const useFormStore = createStoreHook(FormContext);

const useSelector = createSelectorHook(FormContext);

/** A part of the open template editor. The caller redraws only when a field of that part changes. */
export const useFormPart = (select) => useSelector(select, shallowEqual);

export function useFormActions() {
  const { dispatch } = useFormStore();
  return useMemo(() => bindActionCreators(formActions, dispatch), [dispatch]);
}

export const useTemplateName = () => ({
  ...useFormPart((form) => ({ value: form.name, problem: form.checked ? outlineProblems(form).name : null })),
  onChangeText: useFormActions().renamed,
});

export function useEditedQuestion(id) {
  const actions = useFormActions();
  const part = useFormPart((form) => {
    const index = selectPosition(form, id);
    const isOpen = form.opened?.id === id;
    return {
      typed: form.questions[index],
      number: index + 1,
      count: form.questions.length,
      checked: form.checked,
      isOpen,
      isNew: isOpen && form.opened.isNew,
    };
  });
  return {
    ...part,
    canAdd: part.count < LIMITS.questions,
    open: () => actions.opened(id),
    close: () => actions.closed(),
    edit: (fields) => actions.edited({ id, ...fields }),
    moveTo: (number) => actions.moved({ id, to: number - 1 }),
    addBelow: () => actions.added({ after: id }),
    duplicate: () => actions.added({ after: id, copy: true }),
    remove: () => actions.removed(id),
  };
}
