import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { noticeDismissed } from '../store/slices/noticesSlice';

/**
 * The oldest notice, kept across restarts until dismissed. Its `type` is
 * rejected or abandoned (with the action's `kind` and `tappedAt`, and the
 * problem's `code` and `detail`), storage_full or storage_damaged.
 */
export const useNotice = () => {
  const dispatch = useDispatch();
  const notice = useSelector(state => state.notices[0] ?? null);
  const dismiss = useCallback(id => dispatch(noticeDismissed(id)), [dispatch]);
  return { notice, dismiss };
};
