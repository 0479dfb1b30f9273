import { usePagedRead } from './useRead';

export const useSubmittedRuns = () =>
  usePagedRead(['runs', 'submitted'], (api, cursor) => api.listRuns({ status: 'submitted', cursor }));
