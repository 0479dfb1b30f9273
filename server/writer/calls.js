// A function cannot pass between threads, so both load this list and name one by its place in it.
import * as indentMoves from '../../rules/indentMoves.js';
import * as runMoves from '../../rules/runMoves.js';
import * as auth from '../auth/actions.js';
import * as sessions from '../auth/sessions.js';
import * as indents from '../indents/actions.js';
import { items, locations } from '../masters/actions.js';
import * as runs from '../runs/actions.js';
import * as templates from '../templates/actions.js';
import * as users from '../users/actions.js';

const ACTIONS = [auth, sessions, users, items, locations, templates, runs, indents];
const FUNCTIONS = [...ACTIONS, runMoves, indentMoves].flatMap(Object.values);

function placeOf(action) {
  const place = FUNCTIONS.indexOf(action);
  if (place < 0) throw new Error(`Add the module of ${action.name} to server/writer/calls.js.`);
  return place;
}

export const packCall = (call) =>
  call.map((value) => (typeof value === 'function' ? { place: placeOf(value) } : { value }));

export const unpackCall = (call) => call.map(({ place, value }) => FUNCTIONS[place] ?? value);
