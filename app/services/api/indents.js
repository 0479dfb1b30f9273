import { RECORD, page, path } from './http';

export const indentCalls = (http) => ({
  listIndents: (filters) => http.get('/indents', page(filters)),
  getIndent: (id) => http.get(path`/indents/${id}`, RECORD),
  createIndent: (indent) => http.post('/indents', indent, RECORD),
  updateIndent: (id, indent) => http.put(path`/indents/${id}`, indent, RECORD),
  releaseIndent: (id) => http.post(path`/indents/${id}/release`, {}, RECORD),
  cancelIndent: (id) => http.post(path`/indents/${id}/cancel`, {}, RECORD),
  assignIndent: (id, assigneeId) => http.post(path`/indents/${id}/assign`, { assigneeId }, RECORD),
  startIndent: (id) => http.post(path`/indents/${id}/start`, {}, RECORD),
  saveLine: (id, lineId, pick) => http.put(path`/indents/${id}/lines/${lineId}`, pick, { holds: 'line' }),
  completeIndent: (id) => http.post(path`/indents/${id}/complete`, {}, RECORD),
  search: (params) => http.get('/search', { params, holds: 'capped' }),
  getProgress: () => http.get('/progress', { holds: 'ready' }),
});
