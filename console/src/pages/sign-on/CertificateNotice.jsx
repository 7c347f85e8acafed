import { useTranslation } from 'react-i18next';
import { useResource } from '../../api/hooks.js';
import ShellNotice from '../../components/ShellNotice.jsx';
import { formatDate } from '../../utils/time.js';

const CertificateNotice = () => {
  const { t } = useTranslation('sign-on');
  const expiresAt = useResource('/sign-on').data?.certificateExpiresAt;
  if (!expiresAt) {
    return null;
  }
  const tense = Date.parse(expiresAt) < Date.now() ? 'expired' : 'expires';
  return (
    <ShellNotice
      title={t(`certificate.${tense}`, { date: formatDate(expiresAt) })}
      to="/sign-on"
      linkLabel={t('certificate.link')}
    >
      {t('certificate.advice')}
    </ShellNotice>
  );
};

export default CertificateNotice;
