import { Card, Stack, Text, Title } from '@mantine/core';
import DocumentTitle from './DocumentTitle.jsx';
import Logo from './Logo.jsx';
import classes from './PublicPage.module.css';

/** One card on the soft mesh, for pages outside the signed-in shell. */
const PublicPage = ({ title, description, width = 440, children }) => (
  <main className={classes.mesh}>
    <DocumentTitle title={title} />
    <Card w="100%" maw={width} radius="xl" p={{ base: 'lg', xs: 36 }}>
      <Stack gap="lg">
        <Logo />
        <div>
          <Title fz={28} lh={1.2} mt="xs">
            {title}
          </Title>
          {description && (
            <Text c="dimmed" mt="xs">
              {description}
            </Text>
          )}
        </div>
        {children}
      </Stack>
    </Card>
  </main>
);

export default PublicPage;
