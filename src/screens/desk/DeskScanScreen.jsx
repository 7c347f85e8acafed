import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { useDeskScan } from '../../hooks/useDeskScan';
import CameraAccess from './components/CameraAccess';
import ScanResult from './components/ScanResult';
import Viewfinder from './components/Viewfinder';

const DeskScanScreen = () => {
  const { t } = useTranslation('desk');
  const { outcome, scan, scanAgain } = useDeskScan();
  const isChecking = outcome?.status === 'checking';

  return (
    <Screen title={t('title')}>
      {!outcome && (
        <CameraAccess>
          <Viewfinder onCode={scan} />
        </CameraAccess>
      )}
      {isChecking && <EmptyState icon="qrcode-scan" title={t('checking')} />}
      {outcome && !isChecking && (
        <ScanResult outcome={outcome} onScanAgain={scanAgain} />
      )}
    </Screen>
  );
};

export default DeskScanScreen;
