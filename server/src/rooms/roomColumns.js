import { RANGE } from '@sidelight/rules';
import { placeColumns, wholeNumber, yesOrNo } from '../imports/columns.js';

export const roomColumns = [
  ...placeColumns('room', 'Raum'),
  {
    field: 'capacity',
    headings: ['Capacity', 'Seats', 'Kapazität', 'Plätze'],
    required: true,
    read: wholeNumber(RANGE.capacity),
  },
  {
    field: 'checkInRequired',
    headings: ['Check-in', 'Check-in required', 'Require check-in'],
    read: yesOrNo,
  },
  {
    field: 'autoReleaseMinutes',
    headings: [
      'Release after',
      'Release after (minutes)',
      'Auto-release minutes',
    ],
    read: wholeNumber(RANGE.autoReleaseMinutes),
  },
];
