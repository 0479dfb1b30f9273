// The JSON Schema parts that routes share.
import { LIMITS } from '../../rules/limits.js';

const LARGEST_INTEGER = 2 ** 31 - 1;

export const string = { type: 'string' };
export const boolean = { type: 'boolean' };
export const integer = { type: 'integer' };
export const time = { type: 'string', description: 'ISO 8601, UTC' };
export const textUpTo = (maxLength) => ({ type: 'string', maxLength });
export const text = textUpTo(LIMITS.text);
export const code = textUpTo(LIMITS.code);
export const id = code;
export const uuid = { type: 'string', pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' };
export const serial = { type: 'integer', minimum: 0, maximum: LARGEST_INTEGER };
export const oneOf = (values) => ({ type: 'string', enum: values });
export const nullable = (shape) => ({ ...shape, nullable: true });
export const listOf = (items, maxItems) => ({ type: 'array', items, ...(maxItems && { maxItems }) });

/** Fields that are named in neither map are dropped, on the way in and on the way out. */
export const object = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
  additionalProperties: false,
});

export const idInPath = object({ id: string });

export const pageQuery = (filters) =>
  object(
    {},
    {
      ...filters,
      limit: { type: 'integer', minimum: 1, maximum: LIMITS.largestPage, default: LIMITS.page },
      cursor: string,
    },
  );

export const page = (record) => object({ items: listOf(record), next: nullable(string) });

export const noContent = { type: 'null', description: 'Done' };
