import { Box, Group, Text, Title } from '@mantine/core';
import DocumentTitle from './DocumentTitle.jsx';

/** `children` are the page's buttons, the main one last. */
const PageHeader = ({ title, description, children }) => (
  <Group justify="space-between" align="flex-start" mb="lg">
    <DocumentTitle title={title} />
    <Box flex="1 1 20rem" maw={680}>
      <Title fz={28} lh={1.3}>
        {title}
      </Title>
      {description && (
        <Text c="dimmed" size="sm" mt={4}>
          {description}
        </Text>
      )}
    </Box>
    {children && <Group gap="sm">{children}</Group>}
  </Group>
);

export default PageHeader;
