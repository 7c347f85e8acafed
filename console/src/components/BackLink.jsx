import { Button } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import { Link } from 'react-router';
import Icon from './Icon.jsx';

const BackLink = props => (
  <Button
    component={Link}
    variant="subtle"
    leftSection={<Icon path={mdiArrowLeft} size={18} />}
    px="xs"
    ml={-10}
    {...props}
  />
);

export default BackLink;
