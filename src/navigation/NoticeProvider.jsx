import { useCallback, useEffect, useState } from 'react';
import NoticeOutlet from '../components/common/NoticeOutlet';
import { hintOutdated, noticeRaised } from '../components/common/notices';
import { NoticeContext } from '../contexts/NoticeContext';
import { useStrayLinks } from '../hooks/useStrayLinks';
import { useSyncNotices } from '../hooks/useSyncNotices';

// There is one hint at most, and it goes first.
const withoutHint = waiting =>
  waiting[0]?.isHint ? waiting.slice(1) : waiting;

const withNotice = (waiting, notice) =>
  notice.isHint ? [notice, ...withoutHint(waiting)] : [...waiting, notice];

const NoticeProvider = ({ children }) => {
  const [[first], setWaiting] = useState([]);
  const [[topOutlet], setOutlets] = useState([]);

  useEffect(
    () =>
      noticeRaised.subscribe(notice =>
        setWaiting(waiting => withNotice(waiting, notice)),
      ),
    [],
  );
  useEffect(() => hintOutdated.subscribe(() => setWaiting(withoutHint)), []);
  useSyncNotices();
  useStrayLinks();

  const dismiss = useCallback(notice => {
    setWaiting(waiting => waiting.filter(other => other !== notice));
    notice.onHidden?.();
  }, []);

  const addOutlet = useCallback(id => {
    setWaiting(withoutHint);
    setOutlets(outlets => [id, ...outlets]);
    return () => setOutlets(outlets => outlets.filter(other => other !== id));
  }, []);

  return (
    <NoticeContext value={{ first, dismiss, topOutlet, addOutlet }}>
      {children}
      <NoticeOutlet />
    </NoticeContext>
  );
};

export default NoticeProvider;
