import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Pill, Screen, Skeleton } from '../../components/common';
import { useFleet } from '../../hooks/useFleet';
import { useHomeOnSessionEnd } from '../../hooks/useHomeOnSessionEnd';
import { spacing } from '../../theme';
import Problem from '../setup/components/Problem';
import KioskRow from './components/KioskRow';

const row = ({ item }) => <KioskRow kiosk={item} />;

const FleetStatusScreen = ({ route }) => {
  const { t } = useTranslation('admin');
  const { kiosks, error, refetch, isLive } = useFleet(route.params.session);
  useHomeOnSessionEnd(error);

  if (!kiosks) {
    return (
      <Screen title={t('fleet.title')} scroll={false}>
        {error ? (
          <Problem code={error.code} onRetry={refetch} />
        ) : (
          <Skeleton rows={4} />
        )}
      </Screen>
    );
  }

  const online = kiosks.filter(kiosk => kiosk.online).length;
  return (
    <Screen
      title={t('fleet.title')}
      subtitle={t('fleet.summary', { count: kiosks.length, online })}
      accessory={
        <Pill
          icon={isLive ? 'access-point' : 'access-point-off'}
          tone={isLive ? 'admin' : 'soon'}
          label={t(isLive ? 'fleet.live' : 'fleet.connecting')}
        />
      }
      scroll={false}
    >
      <FlatList
        role="list"
        aria-label={t('fleet.title')}
        tabIndex={0}
        data={kiosks}
        renderItem={row}
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
});

export default FleetStatusScreen;
