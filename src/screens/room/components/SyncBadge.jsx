import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill, Tappable } from '../../../components/common';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, MIN_TARGET } from '../../../theme';
import { dotted } from '../../../utils/dotted';
import SyncSheet from './SyncSheet';

const ICONS = {
  suspended: 'pause-circle-outline',
  offline: 'wifi-off',
  stale: 'calendar-alert-outline',
};

const troubleOf = ({ isSuspended, isOnline, calendarStale }) =>
  (isSuspended && 'suspended') ||
  (!isOnline && 'offline') ||
  (calendarStale && 'stale');

/** Says when the schedule cannot be fully trusted, and explains on a tap. */
const SyncBadge = () => {
  const { t } = useTranslation('room');
  const sync = useSyncStatus();
  const [isOpen, setOpen] = useState(false);
  const trouble = troubleOf(sync);
  const count = sync.isOnline ? 0 : sync.queue.length;
  const label =
    trouble &&
    dotted(
      t(`sync.${trouble}.badge`),
      count > 0 && t('sync.queued', { count }),
    );
  useAnnouncement(label);

  return (
    <>
      {trouble && (
        <Tappable
          label={label}
          onPress={() => setOpen(true)}
          style={styles.target}
        >
          <Pill
            icon={ICONS[trouble]}
            label={label}
            color={colors.white}
            background={colors.scrim}
          />
        </Tappable>
      )}
      {isOpen && (
        <SyncSheet
          trouble={trouble || 'none'}
          queue={sync.queue}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, justifyContent: 'center' },
});

export default SyncBadge;
