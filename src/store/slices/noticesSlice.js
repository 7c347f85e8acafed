import { createSlice } from '@reduxjs/toolkit';
import { actionsDropped } from './queueSlice';

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [],
  reducers: {
    noticeRaised(notices, { payload: notice }) {
      notices.push(notice);
    },
    noticeDismissed: (notices, { payload: id }) =>
      notices.filter(notice => notice.id !== id),
  },
  extraReducers: builder =>
    builder.addCase(actionsDropped, (notices, { payload: { notice } }) => {
      if (notice) {
        notices.push(notice);
      }
    }),
});

export const { noticeRaised, noticeDismissed } = noticesSlice.actions;
