import { Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const Loading = () => {
  const { t } = useTranslation();
  return (
    <Stack role="status" aria-label={t('loading')} p="lg" gap="lg">
      {['40%', '100%', '90%', '70%'].map(width => (
        <Skeleton key={width} width={width} height={20} />
      ))}
    </Stack>
  );
};

export default Loading;
