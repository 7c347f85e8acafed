import { useContext, useEffect, useId, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { NoticeContext } from '../../contexts/NoticeContext';
import Notice from './Notice';

/** A dialog covers the whole app, so each has an outlet, and the topmost draws the notice. */
const NoticeOutlet = () => {
  const { first, dismiss, topOutlet, addOutlet } = useContext(NoticeContext);
  const id = useId();
  const notifier = useRef(null);
  const notice = topOutlet === id && first;

  useEffect(() => addOutlet(id), [addOutlet, id]);

  useEffect(() => {
    if (notice) {
      const { title, description, tone, duration } = notice;
      notifier.current.showNotification({
        title,
        description,
        duration,
        Component: Notice,
        componentProps: { tone },
        containerStyle: styles.clearOfBackButton,
        onHidden: () => dismiss(notice),
      });
    }
  }, [notice, dismiss]);

  // An idle notifier is parked off the screen, where a screen reader would still find it.
  return (
    notice && (
      <NotifierRoot key={notice.key} ref={notifier} omitGlobalMethodsHookup />
    )
  );
};

const styles = StyleSheet.create({
  clearOfBackButton: { left: '12%', width: '76%' },
});

export default NoticeOutlet;
