// Every count reads an index of open work or of today's, so none grows with the site's history.
import { sql } from 'kysely';
import { may } from '../../rules/roles.js';
import { prepared } from '../database/prepared.js';
import { startOfSiteDay } from '../siteDays.js';

const total = sql`cast(count(*) as integer)`.as('total');

/** The rows are gathered before they are grouped, or the planner would walk a whole index by user. */
const countByUser = ({ table, owner, status, doneAt }) =>
  prepared((db, { dayStart }) =>
    db
      .with(
        (cte) => cte('work').materialized(),
        (query) =>
          query
            .selectFrom(table)
            .select(`${owner} as userId`)
            .where('status', '=', sql.lit(status))
            .$if(Boolean(doneAt), (done) => done.where(doneAt, '>=', dayStart)),
      )
      .selectFrom('work')
      .select(['userId', total])
      .groupBy('userId'),
  );

const COUNTS = {
  picking: countByUser({ table: 'indents', owner: 'assigneeId', status: 'picking' }),
  picked: countByUser({ table: 'indents', owner: 'assigneeId', status: 'picked', doneAt: 'pickedAt' }),
  drafts: countByUser({ table: 'runs', owner: 'userId', status: 'draft' }),
  submitted: countByUser({ table: 'runs', owner: 'userId', status: 'submitted', doneAt: 'submittedAt' }),
};

export const COUNT_NAMES = Object.keys(COUNTS);

const countReady = prepared((db) => db.selectFrom('indents').select(total).where('status', '=', 'ready'));
const selectUsers = prepared((db) =>
  db.selectFrom('users').select(['id', 'displayName', 'role', 'active']).orderBy('codeKey'),
);

const noWork = () => Object.fromEntries(COUNT_NAMES.map((name) => [name, 0]));

export async function readProgress({ db, user, now }, timeZone) {
  const dayStart = startOfSiteDay(now, timeZone);
  const team = noWork();
  const byUser = new Map();
  for (const [name, count] of Object.entries(COUNTS)) {
    for (const row of await count(db, { dayStart })) {
      team[name] += row.total;
      byUser.set(row.userId, { ...noWork(), ...byUser.get(row.userId), [name]: row.total });
    }
  }

  const [{ total: ready }] = await countReady(db);
  const countsOf = ({ id }) => byUser.get(id) ?? noWork();
  if (!may(user, 'watchTeam')) return { ready, ...countsOf(user) };

  // Someone deactivated with work still open stays listed, so that it can be handed over.
  const isListed = (member) => byUser.has(member.id) || (member.active === 1 && may(member, 'pick'));
  const users = (await selectUsers(db))
    .filter(isListed)
    .map((member) => ({ ...member, ...countsOf(member) }));
  return { ready, ...team, users };
}
