import { codeKey } from '../../rules/codes.js';
import { duplicateOf } from '../../rules/problems.js';
import { Refusal } from '../../rules/refusals.js';
import { searchWords } from '../../rules/search.js';
import { onePage, pageOf, readCursor } from '../database/paging.js';
import { insertInto, prepared, unjoined, updateById, whereEqual } from '../database/prepared.js';
import { indexPhrase, phrasesWith } from '../search/tokens.js';

const toRecord = (row) => row && { ...row, active: row.active === 1 };

/**
 * The queries of a table whose records have a unique code in `codeField`, can be deactivated, and are found
 * by the words of `searchFields`: items, locations and users.
 */
export function register({ table, codeField, searchFields }) {
  const select = prepared((db, values) => whereEqual(db.selectFrom(table).selectAll(), values));
  const findBy = async (db, values) => toRecord((await select(db, values))[0]);

  const storingWith =
    (statement) =>
    async ({ db }, record) => {
      const key = codeKey(record[codeField]);
      const holder = await findBy(db, { codeKey: key });
      if (holder && holder.id !== record.id) throw duplicateOf(codeField);
      const phrase = await indexPhrase(
        db,
        table,
        searchFields.map((field) => record[field]),
      );
      await statement(db, { ...record, codeKey: key, phrase, active: Number(record.active) });
      return findBy(db, { id: record.id });
    };

  function matching(db, typed) {
    const [leading, ...others] = searchWords(typed).map((word) => phrasesWith(db, table, word));
    const all = db.selectFrom(table).selectAll();
    if (!leading) return all;
    return all
      .where('phrase', 'in', leading)
      .where((eb) => eb.and(others.map((phrases) => unjoined(eb('phrase', 'in', phrases)))));
  }

  async function get({ db }, id) {
    const record = await findBy(db, { id });
    if (!record) throw new Refusal('not_found');
    return record;
  }

  return {
    get,
    find: ({ db }, id) => findBy(db, { id }),
    findByCode: ({ db }, code) => findBy(db, { codeKey: codeKey(code) }),
    insert: storingWith(insertInto(table)),
    update: storingWith(updateById(table)),

    async list({ db }, { q = '', activeOnly, limit, cursor }) {
      const found = whereEqual(matching(db, q), { active: activeOnly ? 1 : undefined });
      const rows = await onePage(found, readCursor(cursor), { key: 'codeKey', id: 'id', limit }).execute();
      return pageOf(rows, { limit, keyOf: (row) => row.codeKey, toRecord });
    },
  };
}
