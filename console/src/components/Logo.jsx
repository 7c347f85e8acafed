import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const Logo = ({ color = 'blue.9' }) => {
  const { t } = useTranslation();
  return (
    <Group gap={10} c={color} wrap="nowrap">
      <svg aria-hidden viewBox="0 0 32 32" width={24} height={24}>
        <rect
          x="1.75"
          y="1.75"
          width="17"
          height="28.5"
          rx="4"
          fill="none"
          stroke="currentColor"
          strokeWidth="3.5"
        />
        <rect x="24" width="8" height="32" rx="4" fill="currentColor" />
      </svg>
      <Text span fz={21} fw={800}>
        {t('product')}
      </Text>
    </Group>
  );
};

export default Logo;
