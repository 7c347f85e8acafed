import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/common';
import { useCountdown } from '../../../hooks/useCountdown';
import { useReply } from '../useReply';
import Transcript from './Transcript';

const SHOWN_SECONDS = 10;

/** Shows and says why nothing was done. */
const ReplyDialog = ({ reply, transcript, onClose, children }) => {
  const { t } = useTranslation();
  const say = useEffectEvent(useReply().say);
  useCountdown(SHOWN_SECONDS, onClose);

  useEffect(() => {
    say(reply);
  }, [reply]);

  return (
    <Dialog
      title={reply}
      actions={[{ label: t('close'), variant: 'secondary', onPress: onClose }]}
      onClose={onClose}
    >
      {transcript !== undefined && <Transcript text={transcript} />}
      {children}
    </Dialog>
  );
};

export default ReplyDialog;
