import { configureStore } from '@reduxjs/toolkit';
import { sessionReducer } from './sessionSlice';
import { workReducer } from './workSlice';

export const createAppStore = () =>
  configureStore({
    reducer: { session: sessionReducer, work: workReducer },
    // The development checks walk every draft on each keystroke.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
