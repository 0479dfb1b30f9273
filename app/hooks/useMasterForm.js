import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { announce } from '../utils/announce';
import { ownAccountWarning } from '../utils/masterKinds';
import { capitalised } from '../utils/wording';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';
import { useMasterWrite } from './useMasters';
import { useProfile } from './useWorkspace';

/** Edits `record`, or a new one if there is none. */
export function useMasterForm(kind, record) {
  const navigation = useNavigation();
  const isOwn = useProfile().id === record?.id;
  const write = useMasterWrite(kind, record);
  const fields = kind.fieldsFor(record);
  const [initialValues] = useState(() =>
    Object.fromEntries(fields.map(({ name, initial = '' }) => [name, record?.[name] ?? initial])),
  );
  const [sent, setSent] = useState(null);
  const [warning, setWarning] = useState(null);

  // Only what was changed here is sent, so another administrator's change to another field stands.
  const changesIn = (values) =>
    Object.fromEntries(
      fields
        .map(({ name, type }) => [name, type === 'password' ? values[name] : values[name].trim()])
        .filter(([name, value]) => !record || value !== initialValues[name]),
    );

  function validate(values) {
    const problems = kind.problemsOf({ ...record, ...changesIn(values) });
    return Object.fromEntries(problems.map(({ field, message }) => [field, message]));
  }

  function onSubmit(values) {
    const due = isOwn && ownAccountWarning(changesIn(values));
    return due ? setWarning(due) : saving.run(values);
  }

  const form = useFormik({ initialValues, validate, onSubmit });
  const guard = useLeaveGuard(form.dirty);
  const saving = useAction(async (values) => {
    setWarning(null);
    setSent(values);
    await write(changesIn(values));
    announce(`${capitalised(kind.noun)} ${record ? 'saved' : 'added'}`);
    if (navigation.isFocused()) guard.withoutAsking(navigation.goBack);
  });

  const refusedField = saving.failure?.body?.field;
  const stillRefused = refusedField && sent[refusedField] === form.values[refusedField];
  const problems = {
    ...(stillRefused && { [refusedField]: saving.failure.message }),
    ...(form.submitCount > 0 && form.errors),
  };

  return {
    fields: fields.map((field) => ({
      ...field,
      value: form.values[field.name],
      problem: problems[field.name],
      onChange: (value = '') => form.setFieldValue(field.name, value),
    })),
    save: () => form.submitForm(),
    busy: saving.busy,
    failure: refusedField ? null : saving.failure,
    warning,
    heedWarning: () => setWarning(null),
    saveAnyway: () => saving.run(form.values),
    guard,
  };
}
