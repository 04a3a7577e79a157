import { createSlice, nanoid } from '@reduxjs/toolkit';

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: { current: null },
  reducers: {
    toastShown: {
      prepare: ({ text, tone = 'info' }) => ({ payload: { id: nanoid(), text, tone } }),
      reducer(state, { payload }) {
        state.current = payload;
      },
    },
    toastDismissed(state) {
      state.current = null;
    },
  },
  selectors: { selectToast: (state) => state.current },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const { selectToast } = toastsSlice.selectors;
