const CATALOGUE = {
  bad_request: [400, 'The request is not valid'],
  invalid_credentials: [401, 'Invalid credentials'],
  unauthenticated: [401, 'Your session has ended. Sign in again.'],
  not_allowed: [403, 'Not allowed'],
  not_found: [404, 'Not found'],
  duplicate: [409, 'That is already in use'],
  already_taken: [409, 'Already taken by another user'],
  wrong_status: [409, 'That is no longer possible for this indent'],
  stale: [409, 'This was changed elsewhere in the meantime'],
  already_submitted: [409, 'This checklist has already been submitted'],
  last_admin: [409, 'The last active administrator cannot be deactivated or given another role'],
  discarded: [410, 'This draft was discarded'],
  too_large: [413, 'The request is too large'],
  invalid: [422, 'That breaks a rule'],
  not_submittable: [422, 'This checklist is not ready to submit'],
  too_many_attempts: [429, 'Too many failed sign-ins. Try again in a few minutes.'],
};

/** A definite "no" from the rules. `body` is what the API answers: `{code, message, ...details}`. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    const [status, message] = CATALOGUE[code];
    super(details.message ?? message);
    this.status = status;
    this.code = code;
    this.body = { code, message, ...details };
  }
}
