import { Badge, Group, Stack, Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Message from '../../components/Message.jsx';
import TwoLines from '../../components/TwoLines.jsx';

const COLORS = { passed: 'green', advice: 'yellow', failed: 'red' };

// The page is long, and this is what the admin has come back from the provider to see.
const reveal = node => {
  node?.scrollIntoView();
};

const show = value =>
  [value]
    .flat()
    .map(item => (typeof item === 'string' ? item : JSON.stringify(item)))
    .join(', ');

/** `children` are the buttons, which come before the long list of claims. */
const TestResult = ({ result, children }) => {
  const { t } = useTranslation('sign-on');
  const claims = Object.entries(result.claims).sort(([a], [b]) =>
    a.localeCompare(b),
  );
  return (
    <Stack ref={reveal} gap="md" style={{ scrollMarginTop: 140 }}>
      <Message tone={result.passed ? 'success' : 'error'}>
        {t(result.passed ? 'test.passed' : 'test.failed')}
      </Message>
      {result.findings.map(({ check, status, detail }) => (
        <Group key={check} wrap="nowrap" align="flex-start" gap="sm">
          <Badge color={COLORS[status]} flex="none" w={84}>
            {t(`test.status.${status}`)}
          </Badge>
          <TwoLines detail={detail}>{t(`test.checks.${check}`)}</TwoLines>
        </Group>
      ))}
      {children}
      {claims.length > 0 && (
        <div>
          <Text size="sm" fw={700} mb={4}>
            {t('test.claims')}
          </Text>
          <Table
            aria-label={t('test.claims')}
            variant="vertical"
            layout="fixed"
            withTableBorder
            fz={13}
            style={{ overflowWrap: 'anywhere' }}
          >
            <Table.Tbody>
              {claims.map(([name, value]) => (
                <Table.Tr key={name}>
                  <Table.Th scope="row" w="40%">
                    {name}
                  </Table.Th>
                  <Table.Td>{show(value)}</Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        </div>
      )}
    </Stack>
  );
};

export default TestResult;
