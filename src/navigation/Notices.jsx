import { StyleSheet } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useSyncNotices } from '../hooks/useSyncNotices';

const Notices = () => {
  useSyncNotices();
  return <NotifierRoot containerStyle={styles.clearOfBack} />;
};

const styles = StyleSheet.create({
  clearOfBack: { left: '12%', width: '76%' },
});

export default Notices;
