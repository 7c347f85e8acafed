const openLane = openConnection => {
  let isOpen = true;
  let reopening = null;
  const sql = openConnection({ onclose: () => (isOpen = false) });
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

// The read that has been under way longest is the likeliest to be slow.
const clearestFor = tenantId => {
  const oldestOfOthers = ({ reads }) =>
    reads.find(read => read.tenantId !== tenantId)?.number ?? Infinity;
  const oldest = ({ reads }) => reads[0]?.number ?? Infinity;
  return (best, lane) => {
    const measure =
      oldestOfOthers(lane) === oldestOfOthers(best) ? oldest : oldestOfOthers;
    return measure(lane) > measure(best) ? lane : best;
  };
};

/**
 * Connections on which tenants' reads are pipelined. No tenant takes them all,
 * and a read keeps clear of other tenants', so one's backlog holds up no other.
 */
export const openReadLanes = (count, openConnection) => {
  const lanes = Array.from({ length: count }, () => openLane(openConnection));
  let started = 0;

  const choose = tenantId => {
    const usable = lanes.filter(lane => lane.isUsable());
    const offered = usable.length > 0 ? usable : lanes;
    const held = offered.filter(({ reads }) =>
      reads.some(read => read.tenantId === tenantId),
    );
    const mayTakeMore = held.length < Math.max(1, offered.length - 1);
    return (mayTakeMore ? offered : held).reduce(clearestFor(tenantId));
  };

  return {
    connections: lanes.map(lane => lane.sql),

    async run(tenantId, work) {
      const { sql, reads } = choose(tenantId);
      const read = { tenantId, number: started++ };
      reads.push(read);
      try {
        return await work(sql);
      } finally {
        reads.splice(reads.indexOf(read), 1);
      }
    },
  };
};
