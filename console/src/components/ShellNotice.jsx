import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import Message from './Message.jsx';

/** A warning above every page, with a link `to` the one that deals with it. */
const ShellNotice = ({ title, to, linkLabel, children }) => (
  <Message tone="warning" title={title}>
    {children}{' '}
    <Anchor component={Link} to={to} inherit c="inherit" underline="always">
      {linkLabel}
    </Anchor>
  </Message>
);

export default ShellNotice;
