export const fetchNearbyRooms = async (api, roomId, signal) => {
  const { items } = await api.get(`/rooms/${roomId}/nearby`, {
    signal,
    accepts: body => Array.isArray(body.items),
  });
  return items;
};
