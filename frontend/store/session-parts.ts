import { sessionSlice } from './session';
import { sessionListeners } from './session-listeners';

export const sessionParts = {
  reducers: { session: sessionSlice.reducer },
  listeners: [sessionListeners],
};
