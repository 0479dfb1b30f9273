import { randomUUID } from 'node:crypto';
import { itemProblems, locationProblems, tidyItem, tidyLocation } from '../../rules/masters.js';
import { requireNoProblems } from '../../rules/problems.js';
import { register } from './register.js';

function master({ table, searchFields, tidy, problemsOf }) {
  const stored = register({ table, codeField: 'code', searchFields });

  function checked(id, fields) {
    requireNoProblems(problemsOf(fields));
    return { id, ...tidy(fields) };
  }

  return {
    ...stored,
    create: async (context, fields) => stored.insert(context, checked(randomUUID(), fields)),

    async change(context, id, fields) {
      const before = await stored.get(context, id);
      return stored.update(context, checked(id, { ...before, ...fields }));
    },
  };
}

export const items = master({
  table: 'items',
  searchFields: ['code', 'description'],
  tidy: tidyItem,
  problemsOf: itemProblems,
});

export const locations = master({
  table: 'locations',
  searchFields: ['code'],
  tidy: tidyLocation,
  problemsOf: locationProblems,
});
