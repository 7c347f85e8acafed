import { Button, Code, CopyButton, Group, Text } from '@mantine/core';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from './Icon.jsx';

/** A value to carry somewhere else, shown whole. */
const CopyField = ({ label, value }) => {
  const { t } = useTranslation();
  return (
    <div role="group" aria-label={label}>
      <Text size="sm" fw={700} mb={4} ta="left">
        {label}
      </Text>
      <Group
        wrap="nowrap"
        gap="xs"
        p={4}
        pl="sm"
        bg="var(--ground)"
        bd="1px solid var(--hairline)"
        bdrs="md"
      >
        <Code
          flex={1}
          p={0}
          fz="sm"
          bg="none"
          ta="left"
          style={{ overflowWrap: 'anywhere', userSelect: 'all' }}
        >
          {value}
        </Code>
        <CopyButton value={value}>
          {({ copied, copy }) => (
            <Button
              variant="subtle"
              px="xs"
              onClick={copy}
              leftSection={
                <Icon path={copied ? mdiCheck : mdiContentCopy} size={16} />
              }
            >
              {t(copied ? 'copied' : 'copy')}
            </Button>
          )}
        </CopyButton>
      </Group>
    </div>
  );
};

export default CopyField;
