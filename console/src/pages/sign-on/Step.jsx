import { Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';

const Step = ({ number, title, description, children }) => (
  <Stack component="section" aria-label={title} gap="md">
    <Group wrap="nowrap" align="flex-start" gap="sm">
      <ThemeIcon variant="light" radius="xl" fw={800} aria-hidden>
        {number}
      </ThemeIcon>
      <div>
        <Title order={2} fz={18} lh="28px">
          {title}
        </Title>
        <Text size="sm" c="dimmed">
          {description}
        </Text>
      </div>
    </Group>
    {children}
  </Stack>
);

export default Step;
