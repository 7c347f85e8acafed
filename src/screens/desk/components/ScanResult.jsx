import { useTranslation } from 'react-i18next';
import { AppText, EmptyState, Pill } from '../../../components/common';
import { useCountdown } from '../../../hooks/useCountdown';
import { useFormat } from '../../../hooks/useFormat';
import { returnHome } from '../../../navigation/navigationRef';
import { dotted } from '../../../utils/dotted';

const SHOWN_SECONDS = 8;

const ScanResult = ({ outcome: { status, code, data }, onScanAgain }) => {
  const { t } = useTranslation('desk');
  const format = useFormat();
  const seconds = useCountdown(SHOWN_SECONDS, returnHome);
  const done = { label: t('done'), onPress: returnHome };
  const countdown = (
    <AppText variant="small">{t('closing', { seconds })}</AppText>
  );

  if (status === 'confirmed') {
    return (
      <EmptyState
        icon="check-bold"
        tone="free"
        title={t('confirmed')}
        message={dotted(data.deskName, format.place(data))}
        actions={[done]}
      >
        {countdown}
      </EmptyState>
    );
  }
  if (status === 'pending') {
    return (
      <EmptyState
        icon="cloud-sync-outline"
        tone="soon"
        title={t('pending.title')}
        message={t('pending.message')}
        actions={[done]}
      >
        <Pill tone="soon" label={t('pendingSync')} />
      </EmptyState>
    );
  }

  const wording = part => t([`${part}.${code}`, `${part}.code_invalid`]);
  const isHarmless = code === 'already_confirmed';
  return (
    <EmptyState
      icon={isHarmless ? 'check-all' : 'qrcode-remove'}
      tone={isHarmless ? 'soon' : 'busy'}
      title={wording('refusal')}
      message={wording('advice')}
      actions={[
        { label: t('scanAgain'), variant: 'secondary', onPress: onScanAgain },
        done,
      ]}
    >
      {countdown}
    </EmptyState>
  );
};

export default ScanResult;
