import { createSlice } from '@reduxjs/toolkit';
import { MAX_LENGTH, toIso } from '@sidelight/rules';
import { actionsDropped } from './queueSlice';

const MOST_WAITING = 200;

// Cut by characters, since half a surrogate pair is not text.
const asLine = (text, length) =>
  Array.from(
    String(text)
      .replace(/[\s\0]+/g, ' ')
      .trim() || '-',
  )
    .slice(0, length)
    .join('');

export const toDiagnostic = ({ id, type, message, at }) => ({
  id,
  type: asLine(type, MAX_LENGTH.diagnosticType),
  message: asLine(message, MAX_LENGTH.diagnosticMessage),
  at: toIso(at),
});

export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: [],
  reducers: {
    // A fault that repeats through a long outage must not fill the storage.
    diagnosticNoted(events, { payload: event }) {
      if (events.length < MOST_WAITING) {
        events.push(event);
      }
    },
    diagnosticsDelivered: (events, { payload: ids }) =>
      events.filter(event => !ids.includes(event.id)),
  },
  extraReducers: builder =>
    builder.addCase(actionsDropped, (events, { payload: { diagnostics } }) => {
      events.push(...diagnostics);
    }),
});

export const { diagnosticNoted, diagnosticsDelivered } =
  diagnosticsSlice.actions;
