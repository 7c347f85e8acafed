import { useTranslation } from 'react-i18next';
import { MINUTE, toMs } from '@sidelight/rules';
import { showNotice } from '../components/common';
import { dotted } from '../utils/dotted';
import { useClock } from './useClock';
import { useFormat } from './useFormat';

const wordsFor = (t, { type = 'rejected', kind, code }) => {
  if (type === 'abandoned') {
    return [t(`notSaved.${kind}`), t('notSaved.abandoned')];
  }
  if (type !== 'rejected') {
    return [t(`${type}.title`), t(`${type}.message`)];
  }
  if (code === 'conflict') {
    return [t('notSaved.taken', { what: t(`notSaved.${kind}`) })];
  }
  const area = kind === 'deskConfirm' ? 'desk' : 'room';
  return [
    t(`notSaved.${kind}`),
    t([`${area}:refusal.${code}`, 'room:refusal.other']),
  ];
};

/** Raises the notice for an action that was not saved, or for failing storage. */
export const useShowTrouble = () => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const clock = useClock();

  return ({ tappedAt, ...trouble }, onHidden) => {
    const now = clock.now();
    const [title, reason] = wordsFor(t, trouble);
    // Whoever is at the door must not take an earlier tap's failure for their own.
    const when =
      now - toMs(tappedAt ?? now) > MINUTE &&
      t('notSaved.tapped', { time: format.moment(tappedAt, now) });
    showNotice(title, { description: dotted(when, reason), onHidden });
  };
};
