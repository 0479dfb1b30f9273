import { configureStore, createSelector, createSlice, current, nanoid } from '@reduxjs/toolkit';
import { rebaseEdits, templateChanges } from '../../rules/templateChanges';
import { outlineProblems, sameContent } from '../../rules/templates';
import { contentOf, hasEdits, isFaulty } from '../utils/templateForm';

const BLANK_QUESTION = { text: '', type: 'yesno', required: true, options: [], min: null, max: null };

const newQuestionId = () => `q${nanoid(9)}`;
const indexOf = ({ questions }, id) => questions.findIndex((question) => question.id === id);

const initialState = {
  id: null,
  /** The version that the edits were made on; null for a template that the server does not have. */
  base: null,
  name: '',
  questions: [],
  /** The contents of saves that may have arrived though no reply did. */
  sent: [],
  /** The one question whose fields are shown. Each new object scrolls to it, or to the top if it has no `id`. */
  opened: null,
  /** The last removal, which can be undone until something else is edited. */
  removed: null,
  /** Whether Save has been refused, so that unfinished fields count as wrong. */
  checked: false,
  confirming: false,
  news: null,
};

const startOn = (base) => ({ base, name: base.name, questions: base.questions, sent: [] });

function tell(state, news) {
  Object.assign(state, { news, opened: {}, removed: null, confirming: false });
}

/** Moves the edits onto the server's `newest` version, so that saving them undoes nobody's work. */
function overtaken(state, { payload: newest }) {
  const form = current(state);
  const { version } = newest;
  if (version === form.base?.version && sameContent(newest, form.base)) return;
  Object.assign(state, { base: newest, sent: [] });

  if (form.sent.some((content) => sameContent(content, newest))) {
    tell(state, { kind: 'arrived', version });
  } else if (!hasEdits(form)) {
    Object.assign(state, startOn(newest));
  } else if (version <= form.base?.version) {
    tell(state, { kind: 'wentBack', version });
  } else {
    const base = form.base ?? form.sent[0] ?? { name: '', questions: [] };
    const { contested, ...edits } = rebaseEdits(base, form, newest);
    Object.assign(state, edits);
    tell(state, { kind: 'overtaken', version, contested, changes: templateChanges(base, newest) });
  }
}

const formSlice = createSlice({
  name: 'templateForm',
  initialState,
  reducers: {
    renamed(state, { payload: name }) {
      state.name = name;
    },
    edited(state, { payload: { id, ...fields } }) {
      Object.assign(state.questions[indexOf(current(state), id)], fields);
      state.removed = null;
    },
    opened(state, { payload: id }) {
      state.opened = { id };
    },
    closed(state) {
      state.opened = null;
    },
    /** Adds at the end, or below the question `after`, which it may `copy`. */
    added: {
      prepare: (place) => ({ payload: { ...place, id: newQuestionId() } }),
      reducer(state, { payload: { id, after, copy } }) {
        const index = after ? indexOf(state, after) + 1 : state.questions.length;
        const above = state.questions[index - 1];
        // A double tap must not leave two blank questions.
        const isRepeat = above?.text === '' && above.id === state.opened?.id;
        if (!isRepeat) state.questions.splice(index, 0, { ...(copy ? above : BLANK_QUESTION), id });
        Object.assign(state, { opened: { id: isRepeat ? above.id : id, isNew: true }, removed: null });
      },
    },
    moved(state, { payload: { id, to } }) {
      state.questions.splice(to, 0, ...state.questions.splice(indexOf(state, id), 1));
      state.opened = { id };
    },
    removed(state, { payload: id }) {
      const index = indexOf(state, id);
      if (index < 0) return;
      const [question] = state.questions.splice(index, 1);
      Object.assign(state, { opened: null, removed: { index, question } });
    },
    putBack(state) {
      if (!state.removed) return;
      const { index, question } = state.removed;
      state.questions.splice(index, 0, question);
      Object.assign(state, { opened: { id: question.id }, removed: null });
    },
    /** Leads to the first problem, or to the confirmation if there is none. */
    saveAsked(state) {
      const form = current(state);
      const faulty = form.questions.find(isFaulty);
      state.checked = true;
      if (Object.values(outlineProblems(form)).some(Boolean)) state.opened = {};
      else if (faulty) state.opened = { id: faulty.id };
      else Object.assign(state, { confirming: true, checked: false });
    },
    saveDismissed(state) {
      state.confirming = false;
    },
    sending(state) {
      const content = contentOf(current(state));
      if (!state.sent.some((earlier) => sameContent(earlier, content))) state.sent.push(content);
    },
    saved: (state, { payload: template }) => ({ ...initialState, id: state.id, ...startOn(template) }),
    overtaken,
    vanished(state) {
      state.base = null;
      tell(state, { kind: 'vanished' });
    },
  },
});

export const formActions = formSlice.actions;

function firstState({ id, kept, template }) {
  if (kept) return { ...kept, news: { kind: 'restored' } };
  if (template) return { id, ...startOn(template) };
  return { id };
}

/** A store for one open editor, so that each field redraws alone. It starts from `kept` edits, if any. */
export const createFormStore = (start) =>
  configureStore({
    reducer: formSlice.reducer,
    preloadedState: { ...initialState, ...firstState(start) },
    middleware: () => [],
    devTools: false,
  });

/** What must outlive the screen, or null if nothing is unsaved. */
export const selectUnsaved = createSelector(
  ['id', 'base', 'name', 'questions', 'sent'].map((field) => (form) => form[field]),
  (id, base, name, questions, sent) =>
    hasEdits({ base, name, questions }) ? { id, base, name, questions, sent } : null,
);

export const selectPosition = indexOf;
