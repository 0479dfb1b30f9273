import { LIMITS, characterCount, textProblem } from './limits.js';
import { problemsIn } from './problems.js';
import { Refusal } from './refusals.js';
import { ROLES } from './roles.js';

export const tidyUser = ({ username, displayName, role, active = true }) => ({
  username: username.trim(),
  displayName: displayName.trim(),
  role,
  active,
});

export function passwordProblem(password) {
  const length = characterCount(password);
  if (length < LIMITS.passwordMin) return `Use ${LIMITS.passwordMin} characters or more`;
  return length > LIMITS.password ? `Must be ${LIMITS.password} characters or fewer` : null;
}

/** A password that is left out stays as it is, and so is no problem. */
export const userProblems = ({ username, displayName, role, password }) =>
  problemsIn({
    username: textProblem(username, LIMITS.code),
    displayName: textProblem(displayName),
    role: ROLES.includes(role) ? null : 'Choose a role',
    password: password === undefined ? null : passwordProblem(password),
  });

export const isActiveAdmin = ({ role, active }) => role === 'admin' && active;

/** `activeAdmins` is their number before the change. */
export function requireAdminRemains(before, after, activeAdmins) {
  if (isActiveAdmin(before) && !isActiveAdmin(after) && activeAdmins <= 1) throw new Refusal('last_admin');
}

export const endsSessions = ({ password, active }) => password !== undefined || active === false;
