import { memo } from 'react';
import { PRIORITIES } from '../../../rules/indents';
import { PRIORITY_PILLS } from '../../utils/pickingWording';
import ChoiceBox from '../common/ChoiceBox';
import Labelled from '../common/Labelled';
import Panel from '../common/Panel';
import TextField from '../common/TextField';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_PILLS[value].text }));

function checklistOptions(templates, chosenId) {
  const options = templates.map(({ id, name }) => ({ value: id, label: name }));
  const isGone = chosenId !== null && !templates.some(({ id }) => id === chosenId);
  return isGone ? [...options, { value: chosenId, label: 'A deactivated checklist' }] : options;
}

function EditorHeaderFields({ problems, set, templates, ...values }) {
  const typed = (name) => ({
    value: values[name],
    problem: problems[name],
    onChangeText: (text) => set(name, text),
  });
  const chosen = (name) => ({
    value: values[name],
    invalid: problems[name],
    onChange: (value) => set(name, value ?? null),
  });
  return (
    <Panel>
      <TextField
        label="Indent number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...typed('number')}
      />
      <TextField label="Destination" {...typed('destination')} />
      <Labelled label="Priority" problem={problems.priority}>
        <ChoiceBox label="Priority" options={PRIORITY_OPTIONS} {...chosen('priority')} />
      </Labelled>
      <Labelled label="Checklist after picking" problem={problems.checklistTemplateId}>
        <ChoiceBox
          label="Checklist after picking"
          placeholder="None"
          options={checklistOptions(templates ?? [], values.checklistTemplateId)}
          {...chosen('checklistTemplateId')}
        />
      </Labelled>
    </Panel>
  );
}

export default memo(EditorHeaderFields);
