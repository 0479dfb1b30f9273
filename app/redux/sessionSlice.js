import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { serverUrl: '', token: null, profile: null, notice: null },
  reducers: {
    sessionSet: (state, { payload }) => ({
      serverUrl: '',
      token: null,
      profile: null,
      notice: null,
      ...payload,
    }),
  },
});

export const { sessionSet } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectSession = (state) => state.session;
export const selectProfile = (state) => state.session.profile;
