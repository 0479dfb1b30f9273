import { RECORD, page, path } from './http';

export const runCalls = (http) => ({
  listRuns: (filters) => http.get('/runs', page(filters)),
  getRun: (id) => http.get(path`/runs/${id}`, RECORD),
  createRun: (run) => http.post('/runs', run, RECORD),
  saveRun: (id, changes) => http.put(path`/runs/${id}`, changes, RECORD),
  reviewRun: (id, named) => http.post(path`/runs/${id}/review`, named, RECORD),
  submitRun: (id, named) => http.post(path`/runs/${id}/submit`, named, RECORD),
  discardRun: (id, named) => http.delete(path`/runs/${id}`, { params: named }),
});
