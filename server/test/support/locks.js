import { eventually } from './eventually.js';

/** Settles once a query in this database is waiting for a lock. */
export const untilBlocked = ownerSql =>
  eventually(async () => {
    const waiting = await ownerSql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    expect(waiting).not.toHaveLength(0);
  });
