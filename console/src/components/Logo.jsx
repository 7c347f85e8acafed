import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import mark from '../../../assets/mark.svg';

const Logo = () => {
  const { t } = useTranslation();
  return (
    <Group gap={8} wrap="nowrap">
      <img src={mark} alt="" width={28} height={28} />
      <Text span c="blue.9" fz={21} fw={800}>
        {t('product')}
      </Text>
    </Group>
  );
};

export default Logo;
