import { memo } from 'react';
import { LOW_BATTERY_PCT } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Pill } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useKiosk } from '../../../hooks/useKiosk';
import { useNow } from '../../../hooks/useNow';
import { dotted } from '../../../utils/dotted';

const KioskRow = ({ kiosk }) => {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const now = useNow();
  const { kioskId } = useKiosk();
  const { online, batteryPct, lastHeartbeatAt } = kiosk;
  const isLow = batteryPct <= LOW_BATTERY_PCT;

  const facts = [
    kiosk.id === kioskId && t('fleet.thisTablet'),
    kiosk.siteName,
    lastHeartbeatAt
      ? t('fleet.lastSeen', { time: format.moment(lastHeartbeatAt, now) })
      : t('fleet.neverSeen'),
  ];

  return (
    <View accessible role="listitem">
      <ListRow
        icon="tablet"
        tone={online ? 'admin' : 'busy'}
        title={kiosk.roomName}
        subtitle={dotted(...facts)}
      >
        {Number.isFinite(batteryPct) && (
          <Pill
            icon={isLow ? 'battery-alert-variant-outline' : 'battery-high'}
            tone={isLow ? 'soon' : 'neutral'}
            label={t('fleet.battery', { percent: batteryPct })}
          />
        )}
        <Pill
          tone={online ? 'free' : 'busy'}
          label={t(online ? 'online' : 'offline')}
        />
      </ListRow>
    </View>
  );
};

export default memo(KioskRow);
