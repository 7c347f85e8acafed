import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, EmptyState, Icon } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { returnHome } from '../../../navigation/navigationRef';
import { spacing, tones } from '../../../theme';

const WalkingHint = ({ room, slot, status }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const facts = { name: room.name, time: format.time(slot.end) };
  const outcome =
    status === 'confirmed'
      ? { icon: 'check-bold', tone: 'free', title: t('find.yours', facts) }
      : {
          icon: 'cloud-upload-outline',
          tone: 'soon',
          title: t('find.pending', facts),
          message: t('find.pendingHint'),
        };

  return (
    <EmptyState
      {...outcome}
      actions={[{ label: t('done'), onPress: returnHome }]}
    >
      <Card style={styles.hint}>
        <Icon name="walk" size={44} color={tones.free.strong} />
        <AppText variant="card" style={styles.place}>
          {format.place(room)}
        </AppText>
      </Card>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  place: { flexShrink: 1, marginRight: spacing.md },
});

export default WalkingHint;
