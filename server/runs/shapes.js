import { LIMITS } from '../../rules/limits.js';
import { id, integer, nullable, object, oneOf, serial, string, time } from '../http/shapes.js';
import { LISTED_STATUSES } from './queries.js';

export const runStatus = oneOf(LISTED_STATUSES);

export const siteDate = { type: 'string', format: 'date', pattern: '^[12]' };

export const answers = {
  type: 'object',
  description: 'By question id: a boolean, a number or a string',
  propertyNames: id,
  additionalProperties: { type: ['boolean', 'number', 'string'], maxLength: LIMITS.draftAnswer },
};

export const RUN = object({
  id,
  templateId: id,
  templateVersion: serial,
  templateName: string,
  questionCount: integer,
  indentId: nullable(id),
  indentNumber: nullable(string),
  userId: id,
  userDisplayName: string,
  status: runStatus,
  answers: { type: 'object', description: answers.description, additionalProperties: true },
  revision: serial,
  epoch: id,
  reviewedAt: nullable(time),
  submittedAt: nullable(time),
  updatedAt: time,
});
