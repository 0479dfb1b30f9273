import { randomUUID } from 'node:crypto';
import { codeKey } from '../../rules/codes.js';
import { requireNoProblems } from '../../rules/problems.js';
import { Refusal } from '../../rules/refusals.js';
import { sameContent, templateProblems, tidyTemplate } from '../../rules/templates.js';
import { findTemplate, insertTemplate, insertVersion, updateTemplate } from './queries.js';

const toRow = ({ id, version, active, name }) => ({
  id,
  version,
  active: Number(active),
  nameKey: codeKey(name),
});

function checkedContent(fields) {
  const content = tidyTemplate(fields);
  requireNoProblems(templateProblems(content));
  return content;
}

export async function createTemplate(context, { clientId = randomUUID(), active = true, ...fields }) {
  const template = { id: clientId, version: 1, active, ...checkedContent(fields) };
  await insertTemplate(context.db, toRow(template));
  await insertVersion(context, template);
  return template;
}

/** Gives `{template, created}`. A repeat under one `clientId` makes no second template. */
export async function createTemplateOnce(context, fields) {
  const template = fields.clientId && (await findTemplate(context, fields.clientId));
  if (!template) return { template: await createTemplate(context, fields), created: true };
  if (!sameContent(fields, template)) throw new Refusal('stale', { template });
  return { template, created: false };
}

export async function changeTemplate(context, id, fields) {
  const before = await findTemplate(context, id);
  if (!before) throw new Refusal('not_found');
  const template = { ...before, active: fields.active ?? before.active };

  if (fields.questions && !sameContent(fields, before)) {
    if (fields.version !== before.version) throw new Refusal('stale', { template: before });
    Object.assign(template, checkedContent(fields), { version: before.version + 1 });
    await insertVersion(context, template);
  }
  await updateTemplate(context.db, toRow(template));
  return template;
}
