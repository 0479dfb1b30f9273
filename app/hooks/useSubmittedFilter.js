import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormik } from 'formik';
import { dayInWords } from '../utils/dayWording';
import { quickSpans, readTypedDays } from '../utils/typedDays';
import { useEveryone } from './useSubmittedRuns';
import { useTemplates } from './useTemplates';

function readDays(typed) {
  const [first, last] = [typed.from, typed.to].map((text) => readTypedDays(text, new Date()));
  const backwards = first.from > last.to ? `${dayInWords(last.to)} is before the first day` : undefined;
  return { from: first.from, to: last.to, problems: { from: first.problem, to: last.problem ?? backwards } };
}

const asTyped = ({ from, to }) => ({ from: from ? dayInWords(from) : '', to: to ? dayInWords(to) : '' });

const optionsOf = (read, labelOf) =>
  (read.data ?? []).map((row) => ({
    value: row.id,
    label: `${labelOf(row)}${row.active ? '' : ' (inactive)'}`,
  }));

/** The quick choices, which only fill in the two days. */
function spanChoice({ from, to }, fillIn) {
  const options = quickSpans(new Date()).map((span) => ({ label: span.label, value: asTyped(span) }));
  const isShown = ({ value }) => value.from === from && value.to === to;
  if ((from || to) && !options.some(isShown)) options.push({ label: 'As typed below', value: { from, to } });
  return { options, value: options.find(isShown)?.value, onChange: (typed = asTyped({})) => fillIn(typed) };
}

export function useSubmittedFilter() {
  const navigation = useNavigation();
  const { templateId, userId, ...applied } = useRoute().params ?? {};
  const templates = useTemplates();
  const people = useEveryone();

  const form = useFormik({
    initialValues: { templateId, userId, ...asTyped(applied) },
    onSubmit(values) {
      const { problems, ...days } = readDays(values);
      if (problems.from || problems.to) return;
      navigation.popTo('Tabs', { screen: 'Checklists', params: { show: 'submitted', ...values, ...days } });
    },
  });
  const days = readDays(form.values);

  const choice = (name, options) => ({
    options,
    value: form.values[name],
    onChange: (value) => form.setFieldValue(name, value),
  });

  return {
    /** Whichever list of choices could not be read, if any. */
    failedRead: [templates, people].find((read) => read.failure),
    template: choice(
      'templateId',
      optionsOf(templates, ({ name }) => name),
    ),
    person: choice(
      'userId',
      optionsOf(people, ({ displayName, username }) => `${displayName} · ${username}`),
    ),
    day: (name) => ({
      value: form.values[name],
      onChangeText: (text) => form.setFieldValue(name, text),
      onBlur: () => form.setFieldTouched(name),
      problem: form.touched[name] && days.problems[name],
      hint: days[name] ? dayInWords(days[name], 'EEE d MMM yyyy') : 'Such as 6 Jan',
    }),
    span: spanChoice(form.values, (typed) => form.setValues({ ...form.values, ...typed })),
    apply: () => form.submitForm(),
  };
}
