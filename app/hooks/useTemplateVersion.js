import { useNavigation, useRoute } from '@react-navigation/native';
import { templateChanges } from '../../rules/templateChanges';
import { useRead } from './useRead';
import { useTemplates } from './useTemplates';

const useVersion = (id, number) =>
  useRead(['version', id, number], (api) => api.getTemplateVersion(id, number), { enabled: number !== 0 });

/** One version to read, with how it differs from the one before. */
export function useTemplateVersion() {
  const navigation = useNavigation();
  const { id, version } = useRoute().params;
  const number = Number(version);
  const read = useVersion(id, number);
  const previous = useVersion(id, number - 1).data;
  const newest = useTemplates().data?.find((template) => template.id === id)?.version;

  return {
    read,
    number,
    newest,
    changes: read.data && previous && templateChanges(previous, read.data),
    choose: (chosen = newest) => navigation.setParams({ version: chosen }),
  };
}
