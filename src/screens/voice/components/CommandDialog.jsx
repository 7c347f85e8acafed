import { useTranslation } from 'react-i18next';
import { AppText, Dialog } from '../../../components/common';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCountdown } from '../../../hooks/useCountdown';
import { useTheme } from '../../../theme';
import { useCommand } from '../useCommand';
import { useReply } from '../useReply';
import PlanFacts from './PlanFacts';
import ReplyDialog from './ReplyDialog';
import Transcript from './Transcript';

const COUNTDOWN_SECONDS = 5;

const Countdown = ({ onDone }) => {
  const { t } = useTranslation('voice');
  const { palette } = useTheme();
  const seconds = useCountdown(COUNTDOWN_SECONDS, onDone);

  return (
    <AppText weight="extraBold" color={palette.strong}>
      {t('countdown', { seconds })}
    </AppText>
  );
};

const CommandDialog = ({ request, onClose }) => {
  const { intent, transcript } = request;
  const { t } = useTranslation('voice');
  const { refusalText, tellOutcome } = useReply();
  const { plan, run } = useCommand(request, (ran, answer) => {
    onClose();
    tellOutcome(intent, ran, answer);
  });
  const title = t(`intent.${intent}`, { minutes: plan.minutes });
  useAnnouncement(plan.refusal ? null : title);

  if (plan.refusal) {
    return (
      <ReplyDialog
        reply={refusalText(plan.refusal)}
        transcript={transcript}
        onClose={onClose}
      />
    );
  }

  const isEnd = intent === 'end';

  return (
    <Dialog
      title={title}
      actions={[
        {
          label: t('cancel'),
          variant: 'secondary',
          size: 'large',
          onPress: onClose,
        },
        {
          label: t('yes'),
          icon: 'check',
          variant: isEnd ? 'destructive' : 'primary',
          size: 'large',
          onPress: run,
        },
      ]}
      onClose={onClose}
    >
      {intent !== 'findRoom' && (
        <PlanFacts plan={isEnd ? { meeting: plan.meeting } : plan} />
      )}
      <Transcript text={transcript} />
      {!isEnd && <Countdown onDone={run} />}
    </Dialog>
  );
};

export default CommandDialog;
