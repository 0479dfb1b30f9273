import { authCalls } from './auth';
import { createHttp } from './http';
import { indentCalls } from './indents';
import { masterCalls } from './masters';
import { runCalls } from './runs';
import { templateCalls } from './templates';

/** Every call to one server, made as one user. */
export function connectTo({ serverUrl, token }) {
  const http = createHttp({ serverUrl, token });
  const subjects = [authCalls, templateCalls, runCalls, masterCalls, indentCalls];
  return Object.assign({}, ...subjects.map((calls) => calls(http)));
}
