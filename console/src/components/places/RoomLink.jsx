import CellLink from '../CellLink.jsx';

const RoomLink = ({ id, name }) => (
  <CellLink to={`/rooms/${id}`}>{name}</CellLink>
);

export default RoomLink;
