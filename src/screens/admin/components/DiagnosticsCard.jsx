import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components/common';
import { useDevice } from '../../../contexts/DeviceContext';
import { useFormat } from '../../../hooks/useFormat';
import { useLastSync } from '../../../hooks/useLastSync';
import { useNow } from '../../../hooks/useNow';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, spacing } from '../../../theme';

const DiagnosticsCard = () => {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const now = useNow();
  const lastSync = useLastSync();
  const { isOnline, queue } = useSyncStatus();

  const facts = {
    connection: t(isOnline ? 'online' : 'offline'),
    lastSync: lastSync ? format.moment(lastSync, now) : t('diagnostics.never'),
    queue: queue.length,
    version: useDevice().info.appVersion,
  };

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('diagnostics.title')}
      </AppText>
      {Object.entries(facts).map(([name, value]) => (
        <View key={name} accessible style={styles.fact}>
          <AppText color={colors.secondary} style={styles.name}>
            {t(`diagnostics.${name}`)}
          </AppText>
          <AppText weight="extraBold">{value}</AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
  fact: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});

export default DiagnosticsCard;
