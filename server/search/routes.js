import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../../rules/refusals.js';
import { SEARCH_FIELDS, isSearchable } from '../../rules/search.js';
import { route } from '../http/access.js';
import { boolean, code, listOf, object, oneOf, text } from '../http/shapes.js';
import { INDENT_HEADER, LINE } from '../indents/shapes.js';
import { search } from './queries.js';

const RESULTS = object({
  indents: listOf(INDENT_HEADER),
  lines: listOf(object({ ...LINE.properties, indentNumber: code })),
  capped: boolean,
});

export async function searchRoutes(app) {
  app.get(
    '/search',
    route('pick', 'Indents by number, and lines by location or item, open work first', {
      querystring: object({ q: text }, { field: oneOf(SEARCH_FIELDS) }),
      response: { 200: RESULTS },
    }),
    async (request) => {
      if (isSearchable(request.query.q)) return request.read(search, request.query);
      throw new Refusal('bad_request', {
        field: 'q',
        message: `Type ${LIMITS.searchMin} characters or more`,
      });
    },
  );
}
