import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { announce } from '../utils/announce';
import { useAction } from './useAction';
import { useRead } from './useRead';
import { useShowTemplate, useTemplates } from './useTemplates';
import { useWorkspace } from './useWorkspace';

export function useTemplateList() {
  const navigation = useNavigation();
  const { keptEdits, newId } = useWorkspace();
  const [switching, setSwitching] = useState(null);

  return {
    read: useTemplates(),
    unsaved: useRead(['keptEdits'], keptEdits.all, { persister: undefined }).data ?? [],
    add: () => navigation.navigate('TemplateEditor', { id: newId(), isNew: true }),
    edit: ({ id }) => navigation.navigate('TemplateEditor', { id }),
    showVersions: ({ id, version }) => navigation.navigate('TemplateVersion', { id, version }),
    /** The template whose activation or deactivation is being confirmed. */
    switching,
    setSwitching,
  };
}

export function useActiveSwitch({ id, active }, onDone) {
  const { api } = useWorkspace();
  const show = useShowTemplate();
  return useAction(async () => {
    show(await api.updateTemplate(id, { active: !active }));
    announce(active ? 'Template deactivated' : 'Template activated');
    onDone();
  });
}
