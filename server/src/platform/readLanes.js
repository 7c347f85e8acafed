const QUICK_READ_MS = 1;
const STUCK_AFTER_MS = 100;

const openLane = openConnection => {
  let isOpen = true;
  let reopening = null;
  // Never retired, which would leave no lane free beside a tenant's backlog.
  const sql = openConnection({
    max: 1,
    max_lifetime: null,
    onclose: () => (isOpen = false),
  });
  const reopen = async () => {
    const [{ status }] = await Promise.allSettled([sql`select`]);
    isOpen = status === 'fulfilled';
    reopening = null;
  };
  return {
    sql,
    /** Those under way, oldest first. */
    reads: [],
    /** A closed one is opened again aside, since the database may be full. */
    isUsable() {
      if (!isOpen) {
        reopening ??= reopen();
      }
      return isOpen;
    },
  };
};

// The longer the first has been under way, the longer it is likely to last.
const waitBehind = (reads, now) =>
  reads.length && reads.length * QUICK_READ_MS + now - reads[0].startedAt;

/** The lane with the least wait behind other tenants, and then behind its own. */
const clearest = (lanes, tenantId, now) => {
  const waits = lanes.map(lane => {
    const others = lane.reads.filter(read => read.tenantId !== tenantId);
    return {
      lane,
      others: waitBehind(others, now),
      all: waitBehind(lane.reads, now),
    };
  });
  return waits.reduce((best, next) =>
    (next.others - best.others || next.all - best.all) < 0 ? next : best,
  ).lane;
};

const preferring = (lanes, isGood) =>
  lanes.some(isGood) ? lanes.filter(isGood) : lanes;

/**
 * Connections on which tenants' reads are pipelined. No tenant takes them all,
 * and a read keeps clear of other tenants' where it can.
 */
export const openReadLanes = (count, openConnection) => {
  const lanes = Array.from({ length: count }, () => openLane(openConnection));

  const choose = (tenantId, now) => {
    const isMoving = ({ reads: [first] }) =>
      !first ||
      first.tenantId === tenantId ||
      now - first.startedAt < STUCK_AFTER_MS;
    const usable = preferring(lanes, lane => lane.isUsable());
    const offered = preferring(usable, isMoving);
    const held = offered.filter(({ reads }) =>
      reads.some(read => read.tenantId === tenantId),
    );
    const mayTakeMore = held.length < Math.max(1, offered.length - 1);
    return clearest(mayTakeMore ? offered : held, tenantId, now);
  };

  return {
    connections: lanes.map(lane => lane.sql),

    async run(tenantId, work) {
      const read = { tenantId, startedAt: performance.now() };
      const { sql, reads } = choose(tenantId, read.startedAt);
      reads.push(read);
      try {
        return await work(sql);
      } finally {
        reads.splice(reads.indexOf(read), 1);
      }
    },
  };
};
