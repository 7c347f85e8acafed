import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../../components/common';
import { colors, spacing } from '../../../theme';

const AgendaNote = ({ icon, text }) => (
  <View style={styles.note}>
    <IconTile icon={icon} tone="neutral" size={72} />
    <AppText center color={colors.secondary}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  note: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});

export default AgendaNote;
