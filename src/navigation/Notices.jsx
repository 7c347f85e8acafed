import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import Notice from '../components/common/Notice';
import { noticeRaised } from '../components/common/notices';
import { useStrayLinks } from '../hooks/useStrayLinks';
import { useSyncNotices } from '../hooks/useSyncNotices';

const withNotice = (waiting, notice) =>
  notice.isHint
    ? [notice, ...waiting.filter(other => !other.isHint)]
    : [...waiting, notice];

const Notices = () => {
  const [[first], setWaiting] = useState([]);

  useEffect(
    () =>
      noticeRaised.subscribe(notice =>
        setWaiting(waiting => withNotice(waiting, notice)),
      ),
    [],
  );
  useSyncNotices();
  useStrayLinks();

  useEffect(() => {
    if (first) {
      const { title, description, tone, duration } = first;
      Notifier.showNotification({
        title,
        description,
        duration,
        Component: Notice,
        componentProps: { tone },
        containerStyle: styles.clearOfBackButton,
        onHidden: () => {
          setWaiting(waiting => waiting.filter(notice => notice !== first));
          first.onHidden?.();
        },
      });
    }
  }, [first]);

  // An idle notifier is parked off the screen, where a screen reader would still find it.
  return first && <NotifierRoot key={first.key} />;
};

const styles = StyleSheet.create({
  clearOfBackButton: { left: '12%', width: '76%' },
});

export default Notices;
