import { Text } from '@mantine/core';

/** A table cell: a name, with a quieter line under it. */
const TwoLines = ({ detail, children }) => (
  <div>
    <Text component="div" size="sm" fw={700}>
      {children}
    </Text>
    {detail && (
      <Text component="div" fz={13} c="dimmed">
        {detail}
      </Text>
    )}
  </div>
);

export default TwoLines;
