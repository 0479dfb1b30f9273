import { LIMITS } from '../../rules/limits';
import { itemProblems, locationProblems } from '../../rules/masters';
import { ROLES } from '../../rules/roles';
import { userProblems } from '../../rules/users';
import { ROLE_NAMES, dotted } from './wording';

const ROLE_HINTS = {
  picker: 'Picks indents and fills checklists.',
  supervisor: 'Does what a picker does, releases and assigns indents, and sees the whole team.',
  admin: 'Keeps users, items, locations and templates. Sees no indents or checklists.',
};
const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role], hint: ROLE_HINTS[role] }));

const FIRST_PASSWORD = { label: 'Password', hint: `${LIMITS.passwordMin} characters or more.` };
const NEW_PASSWORD = {
  label: 'New password',
  hint: 'Leave it empty to keep the password. A new one signs the user out on every device.',
};

const items = {
  noun: 'item',
  icon: 'cube-outline',
  purpose: 'Add the goods that an indent can ask for.',
  searchedBy: 'Code or description',
  onceDeactivated: 'It can no longer be put on an indent. Released indents keep it.',
  titleOf: (item) => item.code,
  detailOf: (item) => dotted(item.description, item.unit),
  problemsOf: itemProblems,
  fieldsFor: () => [
    { name: 'code', label: 'Code', type: 'code' },
    { name: 'description', label: 'Description', type: 'text' },
    { name: 'unit', label: 'Unit', type: 'word', hint: 'Such as box or roll. Left empty, it is "each".' },
  ],
};

const locations = {
  noun: 'location',
  icon: 'location-outline',
  purpose: 'Add the places that items are picked from.',
  searchedBy: 'Code',
  onceDeactivated: items.onceDeactivated,
  titleOf: (location) => location.code,
  detailOf: (location) => location.zone,
  problemsOf: locationProblems,
  fieldsFor: () => [
    {
      name: 'code',
      label: 'Code',
      type: 'code',
      hint: 'Such as A-03-2. Pickers walk in the order of the codes.',
    },
    { name: 'zone', label: 'Zone', type: 'text' },
  ],
};

const users = {
  noun: 'user',
  icon: 'people-outline',
  purpose: 'Add everyone who signs in.',
  searchedBy: 'Name or username',
  onceDeactivated: 'The user is signed out and cannot sign in. Their indents and checklists are kept.',
  titleOf: (user) => user.displayName,
  detailOf: (user) => dotted(user.username, ROLE_NAMES[user.role]),
  problemsOf: userProblems,
  fieldsFor: (user) => [
    { name: 'username', label: 'Username', type: 'word' },
    { name: 'displayName', label: 'Display name', type: 'name' },
    { name: 'role', label: 'Role', type: 'choice', options: ROLE_OPTIONS, initial: 'picker' },
    { name: 'password', type: 'password', ...(user ? NEW_PASSWORD : FIRST_PASSWORD) },
  ],
};

/** All that differs between the three masters, which share one list and one editor. */
export const MASTER_KINDS = [items, locations, users].map((kind) => ({ ...kind, name: `${kind.noun}s` }));

export const masterKind = (name) => MASTER_KINDS.find((kind) => kind.name === name) ?? MASTER_KINDS[0];

/** What administrators should know before they save these changes to their own account, or null. */
export function ownAccountWarning({ password, role }) {
  const warnings = [
    role && 'You will no longer be an administrator, and only another one can undo that.',
    password && 'You will be signed out, and can then sign in with the new password.',
  ];
  return warnings.filter(Boolean).join(' ') || null;
}
