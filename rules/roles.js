export const ROLES = ['picker', 'supervisor', 'admin'];

/** Each kind of work, with the roles that may do it. */
export const WHO_MAY = {
  useAccount: ROLES,
  readTemplates: ROLES,
  fillChecklists: ['picker', 'supervisor'],
  pick: ['picker', 'supervisor'],
  watchTeam: ['supervisor'],
  manageIndents: ['supervisor'],
  readMasters: ['supervisor', 'admin'],
  administer: ['admin'],
};

export const may = (user, work) => WHO_MAY[work].includes(user.role);

export const mayReadRun = (user, run) => run.userId === user.id || may(user, 'watchTeam');
