import { allPages } from '../services/api/http';
import { useRead } from './useRead';
import { useWorkspace } from './useWorkspace';

const ALL_TEMPLATES = ['templates', 'all'];

/** The newest version of every template, inactive ones too. */
export const useTemplates = (options) =>
  useRead(ALL_TEMPLATES, (api) => allPages(api.listTemplates, { all: true }), options);

/** Gives the function that shows a template just written in every list, without waiting for a read. */
export function useShowTemplate() {
  const { reads } = useWorkspace();
  return (template) => {
    reads.put(ALL_TEMPLATES, (listed = []) =>
      listed.some(({ id }) => id === template.id)
        ? listed.map((other) => (other.id === template.id ? template : other))
        : [template, ...listed],
    );
    reads.refresh(['templates']);
  };
}
