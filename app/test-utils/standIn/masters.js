import { codeKey, compareText } from '../../../rules/codes';
import { itemProblems, locationProblems, tidyItem, tidyLocation } from '../../../rules/masters';
import { duplicateOf, requireNoProblems } from '../../../rules/problems';
import { may } from '../../../rules/roles';
import { matchesSearch } from '../../../rules/search';
import {
  endsSessions,
  isActiveAdmin,
  requireAdminRemains,
  tidyUser,
  userProblems,
} from '../../../rules/users';
import { found, pageOf } from './tables';

function keepAccount({ tables, now }, before, after, changes) {
  if (before.role)
    requireAdminRemains(before, after, Object.values(tables.users).filter(isActiveAdmin).length);
  after.createdAt = before.createdAt ?? now;
  tables.passwords[after.id] = changes.password ?? tables.passwords[after.id];
  if (!endsSessions(changes)) return;
  for (const [token, userId] of Object.entries(tables.tokens))
    if (userId === after.id) delete tables.tokens[token];
}

function handlersFor(noun, { table, searched, tidy, problems, beforeSave, showsInactive }) {
  const [unique] = searched;
  const keyOf = (row) => codeKey(row[unique]);

  function save(context, before, changes) {
    const rows = context.tables[table];
    requireNoProblems(problems({ ...before, ...changes }));
    const after = { id: before.id, ...tidy({ ...before, ...changes }) };
    if (Object.values(rows).some((row) => row.id !== after.id && keyOf(row) === keyOf(after)))
      throw duplicateOf(unique);
    beforeSave?.(context, before, after, changes);
    return (rows[after.id] = after);
  }

  function list({ tables, user }, { q = '', ...paging } = {}) {
    const rows = Object.values(tables[table])
      .filter((row) => row.active || showsInactive || may(user, 'administer'))
      .filter((row) =>
        matchesSearch(
          q,
          searched.map((field) => row[field]),
        ),
      )
      .sort((left, right) => compareText(keyOf(left), keyOf(right)));
    return pageOf(rows, paging);
  }

  return {
    [`list${noun}s`]: ['readMasters', list],
    [`get${noun}`]: ['administer', ({ tables }, id) => found(tables[table][id])],
    [`create${noun}`]: ['administer', (context, row) => save(context, { id: context.newId() }, row)],
    [`update${noun}`]: [
      'administer',
      (context, id, changes) => save(context, found(context.tables[table][id]), changes),
    ],
  };
}

export const masterHandlers = {
  ...handlersFor('Item', {
    table: 'items',
    searched: ['code', 'description'],
    tidy: tidyItem,
    problems: itemProblems,
  }),
  ...handlersFor('Location', {
    table: 'locations',
    searched: ['code'],
    tidy: tidyLocation,
    problems: locationProblems,
  }),
  ...handlersFor('User', {
    table: 'users',
    searched: ['username', 'displayName'],
    tidy: tidyUser,
    problems: userProblems,
    beforeSave: keepAccount,
    showsInactive: true,
  }),
};
