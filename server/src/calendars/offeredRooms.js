import { MAX_LENGTH, RANGE } from '@sidelight/rules';
import { Problem } from '../platform/problems.js';
import { CalendarError } from './CalendarError.js';
import { oneLine } from './events.js';

const within = ({ minimum, maximum }, value) =>
  Number.isInteger(value) && value >= minimum && value <= maximum;

const explain = error => {
  throw error instanceof CalendarError
    ? new Problem(424, 'calendar_failed', error.message)
    : error;
};

/** An account's rooms, with values that a Sidelight room can take. */
export const offeredRooms = async provider =>
  (await provider.listRooms().catch(explain))
    .filter(room => room.resourceId)
    .map(({ resourceId, name, floor, capacity }) => ({
      resourceId,
      name: oneLine(oneLine(name) || resourceId, MAX_LENGTH.name),
      floor: within(RANGE.floor, floor) ? floor : 0,
      capacity: within(RANGE.capacity, capacity) ? capacity : 1,
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
