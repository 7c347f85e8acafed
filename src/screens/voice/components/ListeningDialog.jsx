import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Dialog, IconTile } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import Examples from './Examples';

const ListeningDialog = ({ phase, onClose }) => {
  const { t } = useTranslation('voice');
  const { palette, px } = useTheme();

  if (phase === 'sending') {
    return (
      <Dialog
        title={t('sending')}
        actions={[
          { label: t('cancel'), variant: 'secondary', onPress: onClose },
        ]}
        onClose={onClose}
      >
        <ActivityIndicator
          aria-hidden
          size="large"
          color={palette.strong}
          style={styles.spinner}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('listening')} message={t('letGo')} onClose={onClose}>
      <View style={[styles.row, { gap: px(spacing.xl) }]}>
        <IconTile icon="microphone" size={80} />
        <Examples />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spinner: { padding: spacing.xl },
});

export default ListeningDialog;
