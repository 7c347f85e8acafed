import { Button } from '@mantine/core';
import Icon from './Icon.jsx';

/** The one main action of a page or dialog. */
const MainButton = ({ icon, ...props }) => (
  <Button
    variant="gradient"
    leftSection={icon && <Icon path={icon} size={18} />}
    {...props}
  />
);

export default MainButton;
