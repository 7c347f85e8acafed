import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../components/common';
import { useNotice } from './useNotice';

const wordsFor = (t, { type, kind, code }) => {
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

/** Shows each action that could not be saved, and trouble with the tablet's storage. */
export const useSyncNotices = () => {
  const { t } = useTranslation('room');
  const { notice, dismiss } = useNotice();

  const show = useEffectEvent(() => {
    const [title, description] = wordsFor(t, notice);
    showNotice(title, { description, onHidden: () => dismiss(notice.id) });
  });

  useEffect(() => {
    if (notice?.id) {
      show();
    }
  }, [notice?.id]);
};
