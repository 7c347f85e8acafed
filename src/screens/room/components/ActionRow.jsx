import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { spacing, useTheme } from '../../../theme';
import { VoiceControl } from '../../voice';

const ActionRow = ({ whyNotBookable }) => {
  const { t } = useTranslation('room');
  const { navigate } = useNavigation();
  const { isOnline } = useSyncStatus();
  const { px } = useTheme();

  return (
    <View style={[styles.row, { gap: px(spacing.md) }]}>
      <Button
        icon="plus"
        label={t('actions.bookNow')}
        disabledReason={whyNotBookable}
        onPress={() => navigate('BookNow')}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon="magnify"
        label={t('actions.findRoom')}
        disabledReason={!isOnline && t('find.offline')}
        onPress={() => navigate('FindRoom')}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label={t('actions.scanDesk')}
        onPress={() => navigate('DeskScan')}
        style={styles.action}
      />
      <VoiceControl />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

export default memo(ActionRow);
