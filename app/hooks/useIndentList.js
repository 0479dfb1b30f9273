import { usePagedRead } from './useRead';

export const useIndentList = (status, options) =>
  usePagedRead(['indents', status], (api, cursor) => api.listIndents({ status, cursor }), options);
