import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { restored } from './createStore';
import { isScheduleQuery } from './scheduleCache';
import {
  FORMAT_VERSION,
  STORED_SLICES,
  isSchedule,
  readState,
  writeState,
} from './storedFormat';

const STATE = 'state';
const SCHEDULE = 'schedule';

const schedulePersister = storage => ({
  persistClient: client => storage.setItem(SCHEDULE, JSON.stringify(client)),
  removeClient: () => storage.removeItem(SCHEDULE),
  async restoreClient() {
    const client = JSON.parse(await storage.getItem(SCHEDULE));
    if (client?.clientState.queries.some(q => !isSchedule(q.state.data))) {
      throw new Error('incomplete');
    }
    return client;
  },
});

/**
 * Keeps the store and the schedule on disk. Storage that fails never stops the
 * kiosk: it works on from memory, and `onTrouble(type, message)` tells people.
 */
export const createPersistence = ({
  device: { storage },
  store,
  queryClient,
  scheduleCache,
  onTrouble,
}) => {
  const persister = schedulePersister(storage);
  const onDisk = { state: {}, schedule: null };
  let writing = Promise.resolve();
  let isWriteWaiting = false;
  let isWatching = false;
  let isFailing = false;

  // Another pairing's schedule is never restored.
  const buster = () =>
    `${FORMAT_VERSION}:${store.getState().pairing.config?.id}`;

  const saveSchedule = schedule =>
    schedule
      ? persistQueryClientSave({
          queryClient,
          persister,
          buster: buster(),
          dehydrateOptions: {
            shouldDehydrateQuery: isScheduleQuery,
            shouldDehydrateMutation: () => false,
          },
        })
      : persister.removeClient();

  const saveState = async state => {
    if (STORED_SLICES.some(name => state[name] !== onDisk.state[name])) {
      await storage.setItem(STATE, writeState(state));
      onDisk.state = state;
    }
  };

  const write = async () => {
    isWriteWaiting = false;
    const state = store.getState();
    const schedule = scheduleCache.get();
    try {
      // Schedule first: an action leaves the disk only once its result is there.
      if (schedule !== onDisk.schedule) {
        await saveSchedule(schedule);
        onDisk.schedule = schedule;
      }
      await saveState(state);
      isFailing = false;
    } catch (error) {
      // An outdated schedule would mislead, and its space may save the queue.
      onDisk.schedule = null;
      await Promise.allSettled([persister.removeClient()]);
      await Promise.allSettled([saveState(state)]);
      if (!isFailing) {
        isFailing = true;
        onTrouble('storage_full', `Could not save: ${error.message}`);
      }
    }
  };

  /** Resolves once the present state is on disk, or could not be put there. */
  const flush = () => {
    if (isWatching && !isWriteWaiting) {
      isWriteWaiting = true;
      writing = writing.then(write);
    }
    return writing;
  };

  // The cause is left out, since a parser's message quotes what it read.
  const reportDamage = parts =>
    onTrouble('storage_damaged', `Could not read the stored ${parts}`);

  return {
    flush,

    async restoreState() {
      try {
        const text = await storage.getItem(STATE);
        if (text !== null) {
          const { state, damaged } = readState(text);
          store.dispatch(restored(state));
          if (damaged.length > 0) {
            reportDamage(damaged.join(', '));
          }
        }
      } catch {
        reportDamage('queue and settings');
      }
    },

    async restoreSchedule() {
      try {
        await persistQueryClientRestore({
          queryClient,
          persister,
          buster: buster(),
          maxAge: Infinity,
        });
        onDisk.schedule = scheduleCache.get();
      } catch {
        reportDamage('schedule');
      }
    },

    /** Saves every change until the returned function is called. */
    watch() {
      const stops = [store.subscribe(flush), scheduleCache.subscribe(flush)];
      isWatching = true;
      flush();
      return () => {
        isWatching = false;
        stops.forEach(stop => stop());
      };
    },
  };
};
