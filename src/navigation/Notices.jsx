import { NotifierRoot } from 'react-native-notifier';
import { useSyncNotices } from '../hooks/useSyncNotices';

const Notices = () => {
  useSyncNotices();
  return <NotifierRoot />;
};

export default Notices;
