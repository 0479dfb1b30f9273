import { createSelector, createSlice } from '@reduxjs/toolkit';

const initialState = {
  records: {},
  versions: {},
  activeKeys: null,
  unreadableIds: [],
  storageFailing: false,
  offline: false,
  sending: false,
  tried: false,
};

/** The signed-in user's local work. The rules decide every change; this only holds the results. */
const workSlice = createSlice({
  name: 'work',
  initialState,
  reducers: {
    workCleared: () => initialState,
    workChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    recordChanged(state, { payload: { id, record } }) {
      if (record) state.records[id] = record;
      else delete state.records[id];
    },
    versionKept(state, { payload: { key, version } }) {
      state.versions[key] = version;
    },
  },
});

export const { workCleared, workChanged, recordChanged, versionKept } = workSlice.actions;
export const workReducer = workSlice.reducer;

export const versionKey = ({ templateId, templateVersion }) => `${templateId}@${templateVersion}`;

export const selectWork = (state) => state.work;
export const selectRecords = (state) => state.work.records;
export const selectRecord = (state, id) => state.work.records[id];
export const selectVersions = (state) => state.work.versions;
export const selectVersionOf = (state, run) => run && state.work.versions[versionKey(run)];

/** Null until this device has heard of any. */
export const selectActiveTemplates = createSelector(
  [(state) => state.work.activeKeys, selectVersions],
  (keys, versions) => keys && keys.map((key) => versions[key]).filter(Boolean),
);

export const selectDrafts = createSelector([selectRecords], (records) =>
  Object.values(records)
    .filter((record) => record.kind === 'draft' && !record.discarding)
    .sort((left, right) => Date.parse(right.editedAt) - Date.parse(left.editedAt)),
);

/** The active version of a draft's template, if it has one. */
export const selectNewestFor = (state, draft) =>
  draft && selectActiveTemplates(state)?.find((template) => template.id === draft.templateId);
