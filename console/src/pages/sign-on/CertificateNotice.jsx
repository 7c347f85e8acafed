import { Anchor } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useResource } from '../../api/hooks.js';
import Message from '../../components/Message.jsx';
import { formatDate } from '../../utils/time.js';

const CertificateNotice = () => {
  const { t } = useTranslation('sign-on');
  const expiresAt = useResource('/sign-on').data?.certificateExpiresAt;
  if (!expiresAt) {
    return null;
  }
  const tense = Date.parse(expiresAt) < Date.now() ? 'expired' : 'expires';
  return (
    <Message
      tone="warning"
      title={t(`certificate.${tense}`, { date: formatDate(expiresAt) })}
    >
      {t('certificate.advice')}{' '}
      <Anchor
        component={Link}
        to="/sign-on"
        inherit
        c="inherit"
        underline="always"
      >
        {t('certificate.link')}
      </Anchor>
    </Message>
  );
};

export default CertificateNotice;
