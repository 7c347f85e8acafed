import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '../../../components/common';
import { useDevice } from '../../../contexts/DeviceContext';
import { usePermission } from '../../../hooks/usePermission';

/** Asks for the camera on first use, and draws `children` once it is allowed. */
const CameraAccess = ({ children }) => {
  const { t } = useTranslation('desk');
  const { permissions } = useDevice();
  const { status, request } = usePermission('camera');

  useEffect(() => {
    if (status === 'undetermined') {
      request();
    }
  }, [status, request]);

  if (status === 'denied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="soon"
        title={t('denied.title')}
        message={t('denied.message')}
        actions={[
          {
            label: t('denied.openSettings'),
            icon: 'cog-outline',
            onPress: permissions.openSettings,
          },
        ]}
      />
    );
  }
  return status === 'granted' ? children : <Skeleton rows={3} />;
};

export default CameraAccess;
