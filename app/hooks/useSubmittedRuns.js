import { useNavigation, useRoute } from '@react-navigation/native';
import { may } from '../../rules/roles';
import { allPages } from '../services/api/http';
import { daysInWords } from '../utils/dayWording';
import { usePagedRead, useRead } from './useRead';
import { useTemplates } from './useTemplates';
import { useProfile } from './useWorkspace';

const NO_FILTERS = { templateId: undefined, userId: undefined, from: undefined, to: undefined };

const filtersIn = (params = {}) =>
  Object.fromEntries(
    Object.entries(params).filter(([name, value]) => value && Object.hasOwn(NO_FILTERS, name)),
  );

/** Everyone who may have submitted a checklist, whatever has become of their account since. */
export const useEveryone = (options) =>
  useRead(['users', 'everyone'], (api) => allPages(api.listUsers), options);

/** A picker's own records, or the team's for a supervisor. The filters live in the route, so a link keeps them. */
export function useSubmittedRuns() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const seesTeam = may(useProfile(), 'watchTeam');
  const filters = seesTeam ? filtersIn(params) : {};
  const { templateId, userId } = filters;
  const template = useTemplates({ enabled: Boolean(templateId) }).data?.find(({ id }) => id === templateId);
  const person = useEveryone({ enabled: Boolean(userId) }).data?.find(({ id }) => id === userId);

  return {
    read: usePagedRead(['runs', 'submitted', filters], (api, cursor) =>
      api.listRuns({ ...filters, status: 'submitted', cursor }),
    ),
    seesTeam,
    /** A line for each filter. */
    filterWords: [
      templateId && (template?.name ?? 'One checklist'),
      userId && (person?.displayName ?? 'One person'),
      daysInWords(filters),
    ]
      .filter(Boolean)
      .join('\n'),
    editFilters: () => navigation.navigate('SubmittedFilter', filters),
    clearFilters: () => navigation.setParams(NO_FILTERS),
    open: (id) => navigation.navigate('Record', { id }),
  };
}
