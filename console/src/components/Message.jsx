import { Alert } from '@mantine/core';
import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import Icon from './Icon.jsx';

const TONES = {
  info: { color: 'blue', icon: mdiInformationOutline, role: 'status' },
  success: { color: 'green', icon: mdiCheckCircleOutline, role: 'status' },
  warning: { color: 'yellow', icon: mdiAlertOutline, role: 'status' },
  error: { color: 'red', icon: mdiAlertCircleOutline, role: 'alert' },
};

const Message = ({ tone = 'info', ...props }) => {
  const { icon, ...look } = TONES[tone];
  return <Alert icon={<Icon path={icon} />} {...look} {...props} />;
};

export default Message;
