import { useTranslation } from 'react-i18next';
import { showHint, showNotice } from '../../components/common';
import { useDevice } from '../../contexts/DeviceContext';
import { useFormat } from '../../hooks/useFormat';
import { languages } from '../../i18n';

export const useReply = () => {
  const { t, i18n } = useTranslation('voice');
  const { speech } = useDevice();
  const format = useFormat();

  const say = text => speech.speak(text, languages[i18n.language].locale);
  const refusalText = code =>
    t([`refusal.${code}`, `room:refusal.${code}`, 'refusal.other']);

  return {
    say,
    refusalText,
    // Waits for the queue, so that the kiosk never says "booked" of a room just taken.
    tellOutcome: async (intent, plan, answer) => {
      const { code } = (await answer) ?? {};
      if (code) {
        showNotice(refusalText(code));
        say(refusalText(code));
        return;
      }
      const text = t(`did.${intent}`, {
        time: plan.end && format.time(plan.end),
      });
      if (intent !== 'findRoom') {
        showHint(text, { tone: 'free' });
      }
      say(text);
    },
  };
};
