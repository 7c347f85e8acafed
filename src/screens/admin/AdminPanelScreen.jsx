import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ListRow, Screen } from '../../components/common';
import { useAdminSession } from '../../hooks/useAdminSession';
import { useKiosk } from '../../hooks/useKiosk';
import { spacing, useTheme } from '../../theme';
import DiagnosticsCard from './components/DiagnosticsCard';
import SettingsCard from './components/SettingsCard';
import UnpairDialog from './components/UnpairDialog';

const AdminPanelScreen = ({ navigation, route }) => {
  const { session } = route.params;
  const { t } = useTranslation('admin');
  const { px, largeText } = useTheme();
  const { room } = useKiosk();
  const admin = useAdminSession(session);
  const [isUnpairing, setIsUnpairing] = useState(false);
  const column = !largeText && styles.column;

  return (
    <Screen
      title={t('panel')}
      subtitle={admin && t('signedInAs', { admin })}
      accessory={
        <Button
          icon="logout"
          label={t('signOut')}
          onPress={navigation.goBack}
        />
      }
    >
      <View style={[!largeText && styles.columns, { gap: px(spacing.xl) }]}>
        <SettingsCard session={session} style={column} />
        <View style={[column, { gap: px(spacing.lg) }]}>
          <ListRow
            icon="swap-horizontal"
            title={t('reassign.title')}
            subtitle={t('reassign.current', { room: room?.name })}
            onPress={() => navigation.navigate('Reassign', { session })}
          />
          <ListRow
            icon="tablet-dashboard"
            title={t('fleet.title')}
            subtitle={t('fleet.help')}
            onPress={() => navigation.navigate('FleetStatus', { session })}
          />
          <DiagnosticsCard />
          <Button
            variant="destructiveOutline"
            icon="link-variant-off"
            label={t('unpair.open')}
            onPress={() => setIsUnpairing(true)}
          />
        </View>
      </View>
      {isUnpairing && (
        <UnpairDialog session={session} onClose={() => setIsUnpairing(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row' },
  column: { flex: 1 },
});

export default AdminPanelScreen;
