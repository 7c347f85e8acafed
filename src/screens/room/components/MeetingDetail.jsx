import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endNow } from '@sidelight/rules';
import { Button, Dialog, Screen } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useMeetingWords } from '../../../hooks/useMeetingWords';
import { useRoomActions } from '../../../hooks/useRoomActions';
import { returnHome } from '../../../navigation/navigationRef';
import { spacing } from '../../../theme';
import { dotted } from '../../../utils/dotted';
import { phaseOf } from '../dayLayout';
import ExtendChoices from './ExtendChoices';
import MeetingProgress from './MeetingProgress';

const MeetingDetail = ({ booking, status }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { title, organiser } = useMeetingWords(booking);
  const actions = useRoomActions(status);
  const [isEnding, setEnding] = useState(false);
  const canCheckIn = status.awaitingCheckIn.includes(booking);
  const canEnd = !endNow(booking, { at: status.now }).refusal;
  const keep = () => setEnding(false);

  const footer = (canCheckIn || canEnd) && (
    <View style={styles.footer}>
      {canCheckIn && (
        <Button
          icon="check"
          label={
            booking.releaseAt
              ? t('detail.checkInBy', { time: format.time(booking.releaseAt) })
              : t('actions.checkIn')
          }
          onPress={() => actions.checkIn(booking)}
          style={styles.checkIn}
        />
      )}
      {canEnd && (
        <Button
          variant="destructiveOutline"
          icon="stop-circle-outline"
          label={t('end.button')}
          onPress={() => setEnding(true)}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={dotted(status.room.name, organiser)}
      footer={footer}
      contentStyle={canEnd && styles.content}
    >
      <MeetingProgress booking={booking} status={status} />
      {phaseOf(booking, status.now) === 'running' && (
        <ExtendChoices
          booking={booking}
          status={status}
          onExtend={minutes => actions.extend(booking, minutes)}
        />
      )}
      {isEnding && canEnd && (
        <Dialog
          title={t('end.question')}
          message={t('end.consequence', { title, name: status.room.name })}
          onClose={keep}
          actions={[
            { label: t('end.keep'), variant: 'secondary', onPress: keep },
            {
              label: t('end.confirm'),
              variant: 'destructive',
              onPress: () => actions.end(booking) && returnHome(),
            },
          ]}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly' },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
  checkIn: { flex: 1 },
});

export default MeetingDetail;
