import { useCallback, useLayoutEffect, useRef } from 'react';
import { useOnReturnHome } from './useOnReturnHome';

/** ScrollView props that keep it at `y`, except from someone's drag until the idle return. */
export const useFollowingScroll = y => {
  const ref = useRef(null);
  const isBrowsed = useRef(false);

  const follow = useCallback(() => {
    if (!isBrowsed.current) {
      ref.current?.scrollTo({ y, animated: false });
    }
  }, [y]);
  const browse = () => {
    isBrowsed.current = true;
  };

  useLayoutEffect(follow, [follow]);
  useOnReturnHome(() => {
    isBrowsed.current = false;
    follow();
  });

  return {
    ref,
    onContentSizeChange: follow,
    onScrollBeginDrag: browse,
    onTouchMove: browse,
  };
};
