import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/common';
import { useHomeOnSessionEnd } from '../../../hooks/useHomeOnSessionEnd';
import { useUnpairKiosk } from '../../../hooks/useKioskAdmin';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import Callout from '../../setup/components/Callout';
import Problem from '../../setup/components/Problem';

const UnpairDialog = ({ session, onClose }) => {
  const { t } = useTranslation('admin');
  const waiting = useSyncStatus().queue.length;
  const unpair = useUnpairKiosk(session);
  useHomeOnSessionEnd(unpair.error);

  return (
    <Dialog
      title={t('unpair.title')}
      message={t('unpair.help')}
      onClose={onClose}
      actions={[
        { label: t('cancel'), variant: 'secondary', onPress: onClose },
        {
          label: t(waiting > 0 ? 'unpair.discard' : 'unpair.confirm'),
          variant: 'destructive',
          busy: unpair.isPending,
          onPress: unpair.mutate,
        },
      ]}
    >
      {waiting > 0 && (
        <Callout
          tone="soon"
          title={t('unpair.waiting', { count: waiting })}
          help={t('unpair.waitingHelp')}
        />
      )}
      {unpair.error && <Problem code={unpair.error.code} />}
    </Dialog>
  );
};

export default UnpairDialog;
