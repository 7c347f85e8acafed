import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import ConfirmDialog from './ConfirmDialog.jsx';

/** Asks before a link leads away from a page's unsaved form. */
const LeaveGuard = ({ when }) => {
  const { t } = useTranslation();
  const blocker = useBlocker(when);
  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('discard.question')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keep')}
        onConfirm={blocker.proceed}
        onClose={blocker.reset}
      >
        {t('discard.unsaved')}
      </ConfirmDialog>
    )
  );
};

export default LeaveGuard;
