import { codeKey, compareText } from '../../../rules/codes';
import { requireNoProblems } from '../../../rules/problems';
import { Refusal } from '../../../rules/refusals';
import { may } from '../../../rules/roles';
import { sameContent, templateProblems, tidyTemplate } from '../../../rules/templates';
import { found, pageOf } from './tables';

function addVersion(tables, { id, version, active }, content) {
  const tidy = tidyTemplate(content);
  requireNoProblems(templateProblems(tidy));
  tables.versions[`${id}@${version + 1}`] = { id, version: version + 1, ...tidy };
  tables.templates[id] = { id, version: version + 1, active, ...tidy };
}

function createTemplate({ tables, newId }, { clientId: id = newId(), active = true, ...content }) {
  const template = tables.templates[id];
  if (!template) addVersion(tables, { id, version: 0, active }, content);
  else if (!sameContent(template, content)) throw new Refusal('stale', { template });
  return tables.templates[id];
}

function updateTemplate({ tables }, id, { active, version, ...content }) {
  const template = found(tables.templates[id]);
  if (content.questions && !sameContent(template, content)) {
    if (version !== template.version) throw new Refusal('stale', { template });
    addVersion(tables, template, content);
  }
  return Object.assign(tables.templates[id], { active: active ?? template.active });
}

function listTemplates({ tables, user }, { all, ...paging } = {}) {
  const seesAll = may(user, 'administer') || (all && may(user, 'watchTeam'));
  const rows = Object.values(tables.templates).filter((template) => template.active || seesAll);
  return pageOf(
    rows.sort((left, right) => compareText(codeKey(left.name), codeKey(right.name))),
    paging,
  );
}

export const templateHandlers = {
  listTemplates: ['readTemplates', listTemplates],
  getTemplateVersion: [
    'readTemplates',
    ({ tables }, id, version) => found(tables.versions[`${id}@${version}`]),
  ],
  createTemplate: ['administer', createTemplate],
  updateTemplate: ['administer', updateTemplate],
};
