import { EmptyState } from '@mantine/core';
import Icon from './Icon.jsx';

/** Says why there is nothing to show; `children` are what to do next. */
const Empty = ({ icon, children, ...props }) => (
  <EmptyState
    variant="light"
    icon={icon && <Icon path={icon} size={28} />}
    px="md"
    py={48}
    {...props}
  >
    {children && <EmptyState.Actions>{children}</EmptyState.Actions>}
  </EmptyState>
);

export default Empty;
