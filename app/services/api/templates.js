import { RECORD, page, path } from './http';

export const templateCalls = (http) => ({
  listTemplates: (filters) => http.get('/templates', page(filters)),
  getTemplateVersion: (id, version) => http.get(path`/templates/${id}/versions/${version}`, RECORD),
  createTemplate: (template) => http.post('/templates', template, RECORD),
  updateTemplate: (id, changes) => http.put(path`/templates/${id}`, changes, RECORD),
});
