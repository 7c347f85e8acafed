import { withoutPrivateDetails } from '@sidelight/rules';

const NOBODY = [];

/** Sets of members by key; a key goes with its last member. */
const createGroups = () => {
  const groups = new Map();
  return {
    get: key => groups.get(key) ?? NOBODY,
    add: (key, member) =>
      groups.set(key, (groups.get(key) ?? new Set()).add(member)),
    delete(key, member) {
      if (groups.get(key)?.delete(member) && groups.get(key).size === 0) {
        groups.delete(key);
      }
    },
  };
};

// Every key starts with the tenant, so no event can find another's members.
const keysOf = ({ tenantId, caller, roomId }) => [
  tenantId,
  `${tenantId}/credential/${caller.id}`,
  ...(caller.kind === 'kiosk'
    ? [`${tenantId}/kiosk/${caller.kioskId}`, `${tenantId}/room/${roomId}`]
    : [`${tenantId}/fleet`]),
  ...(['kiosk', 'tabletAdmin'].includes(caller.kind)
    ? []
    : [`${tenantId}/bookings`]),
];

/** Who hears what. A member is { tenantId, caller, send(message) }. */
export const createAudience = () => {
  const groups = createGroups();
  const everyone = new Set();

  const add = member => {
    everyone.add(member);
    keysOf(member).forEach(key => groups.add(key, member));
  };

  const remove = member => {
    keysOf(member).forEach(key => groups.delete(key, member));
    return everyone.delete(member);
  };

  // A read and a notification can arrive in either order.
  const assignRoom = (member, { roomId, configVersion }) => {
    if (configVersion > (member.configVersion ?? 0) && remove(member)) {
      add(Object.assign(member, { roomId, configVersion }));
    }
  };

  const deliver = ({ tenantId, type, data }) => {
    const members = group => [...groups.get(`${tenantId}/${group}`)];
    const tell = (group, shown) =>
      members(group).forEach(member => member.send({ type, data: shown }));

    if (type.startsWith('booking.')) {
      tell(`room/${data.roomId}`, withoutPrivateDetails(data));
      tell('bookings', data);
    } else if (type === 'config.changed') {
      const kiosk = `kiosk/${data.kioskId}`;
      members(kiosk).forEach(member => assignRoom(member, data));
      tell(kiosk, data);
    } else if (type === 'resync') {
      tell(`room/${data.roomId}`);
      tell('bookings');
    } else {
      tell('fleet', data);
    }
  };

  return {
    everyone,
    add,
    remove,
    assignRoom,
    deliver,
    /** A credential's members, or without one the whole tenant's. */
    membersOf: (tenantId, credentialId) => [
      ...groups.get(
        credentialId ? `${tenantId}/credential/${credentialId}` : tenantId,
      ),
    ],
  };
};
