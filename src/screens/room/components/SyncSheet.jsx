import { useTranslation } from 'react-i18next';
import { AppText, Dialog, ListRow } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useLastSync } from '../../../hooks/useLastSync';
import { useNow } from '../../../hooks/useNow';
import { dotted } from '../../../utils/dotted';

const ICONS = {
  create: 'plus',
  checkIn: 'check',
  extend: 'clock-plus-outline',
  end: 'stop-circle-outline',
  deskConfirm: 'qrcode-scan',
};

const SyncSheet = ({ trouble, queue, onClose }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const lastSync = useLastSync();
  const now = useNow();

  const renderAction = ({ localId, kind, payload, createdAt }) => {
    const { start, end } = payload.seen ?? payload;
    return (
      <ListRow
        key={localId}
        tone="soon"
        icon={ICONS[kind]}
        title={t(`sync.action.${kind}`, { minutes: payload.minutes })}
        subtitle={dotted(
          start && format.range(start, end),
          t('sync.waitingSince', { time: format.moment(createdAt, now) }),
        )}
      />
    );
  };

  return (
    <Dialog
      title={t(`sync.${trouble}.title`)}
      message={t(`sync.${trouble}.message`)}
      onClose={onClose}
      actions={[{ label: t('close'), variant: 'secondary', onPress: onClose }]}
    >
      <AppText weight="extraBold">
        {dotted(
          lastSync
            ? t('sync.last', { time: format.moment(lastSync, now) })
            : t('sync.never'),
          queue.length > 0
            ? t('sync.waiting', { count: queue.length })
            : t('sync.nothingWaiting'),
        )}
      </AppText>
      {queue.map(renderAction)}
    </Dialog>
  );
};

export default SyncSheet;
