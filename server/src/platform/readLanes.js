/**
 * Shares connections among tenants' reads. A read takes the one with the fewest
 * under way, but no tenant takes them all, so its backlog leaves one free.
 */
export const shareReaders = readers => {
  const lanes = readers.map(sql => ({ sql, tenantIds: [] }));
  const mostLanes = Math.max(1, lanes.length - 1);

  return async (tenantId, read) => {
    const held = lanes.filter(lane => lane.tenantIds.includes(tenantId));
    const { sql, tenantIds } = (held.length < mostLanes ? lanes : held).reduce(
      (best, lane) =>
        lane.tenantIds.length < best.tenantIds.length ? lane : best,
    );
    tenantIds.push(tenantId);
    try {
      return await read(sql);
    } finally {
      tenantIds.splice(tenantIds.indexOf(tenantId), 1);
    }
  };
};
