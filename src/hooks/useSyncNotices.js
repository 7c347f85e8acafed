import { useEffect, useEffectEvent } from 'react';
import { useNotice } from './useNotice';
import { useShowTrouble } from './useShowTrouble';

/** Shows the stored notices in turn. Each stays stored until it has been seen. */
export const useSyncNotices = () => {
  const { notice, dismiss } = useNotice();
  const showTrouble = useShowTrouble();
  const show = useEffectEvent(() =>
    showTrouble(notice, () => dismiss(notice.id)),
  );

  useEffect(() => {
    if (notice?.id) {
      show();
    }
  }, [notice?.id]);
};
