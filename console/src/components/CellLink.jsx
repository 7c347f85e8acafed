import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

/** A link from a table to another page of the console. */
const CellLink = props => (
  <Anchor component={Link} inherit c="blue.9" {...props} />
);

export default CellLink;
