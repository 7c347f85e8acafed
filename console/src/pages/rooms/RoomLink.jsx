import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

const RoomLink = ({ id, name }) => (
  <Anchor component={Link} to={`/rooms/${id}`} inherit c="blue.9">
    {name}
  </Anchor>
);

export default RoomLink;
