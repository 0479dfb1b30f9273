import { INDENT_STATUSES, PRIORITIES } from '../../rules/indents.js';
import { LIMITS } from '../../rules/limits.js';
import {
  boolean,
  code,
  id,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  string,
  text,
  time,
} from '../http/shapes.js';

// No minimum: a quantity that is too low is well-formed, and the rules refuse it.
const quantity = { type: 'integer', maximum: LIMITS.quantity };
const typedHeader = { number: code, destination: text, priority: oneOf(PRIORITIES) };
const draftLine = { itemId: id, locationCode: code, requestedQty: quantity };
const checklistTemplateId = nullable(id);

export const indentStatus = oneOf(INDENT_STATUSES);

export const DRAFT = object(
  { ...typedHeader, lines: listOf(object(draftLine), LIMITS.lines) },
  { checklistTemplateId },
);

export const PICK = object(
  { pickedQty: nullable(quantity) },
  { short: boolean, shortReason: nullable(text) },
);

export const LINE = object({
  id,
  indentId: id,
  itemCode: code,
  itemDescription: text,
  ...draftLine,
  ...PICK.properties,
  updatedAt: time,
});

export const INDENT_HEADER = object({
  id,
  ...typedHeader,
  status: indentStatus,
  assigneeId: nullable(id),
  assigneeDisplayName: nullable(string),
  checklistTemplateId,
  lineCount: integer,
  createdBy: id,
  createdAt: time,
  releasedAt: nullable(time),
  pickedAt: nullable(time),
});

export const INDENT = object({
  ...INDENT_HEADER.properties,
  searchTokens: listOf(string),
  lines: listOf(LINE),
});
