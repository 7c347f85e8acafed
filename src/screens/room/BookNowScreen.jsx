import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { durationChips, MAX_LENGTH, ONE_TAP_MINUTES } from '@sidelight/rules';
import {
  AppText,
  Button,
  EmptyState,
  Screen,
  TextField,
} from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useRoomActions } from '../../hooks/useRoomActions';
import { useRoomStatus } from '../../hooks/useRoomStatus';
import { returnHome } from '../../navigation/navigationRef';
import { spacing, useTheme } from '../../theme';
import DurationChip from './components/DurationChip';
import { isComingUp, whyNotBookable } from './statusWords';

const BookNowScreen = ({ navigation }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { px, font } = useTheme();
  const status = useRoomStatus();
  const { book } = useRoomActions(status);
  const [wanted, setWanted] = useState(ONE_TAP_MINUTES);
  const [title, setTitle] = useState(t('adHocTitle'));
  const heading = t('book.title', { name: status.room.name });

  if (!status.slot) {
    return (
      <Screen title={heading}>
        <EmptyState
          icon="calendar-remove-outline"
          tone="busy"
          title={t('book.unavailable')}
          message={whyNotBookable(t, format, status)}
          actions={[
            {
              label: t('actions.findRoom'),
              icon: 'magnify',
              onPress: () => navigation.replace('FindRoom'),
            },
          ]}
        />
      </Screen>
    );
  }

  const chips = durationChips(status.gap);
  // The gap shrinks while the screen is open, and the choice follows it down.
  const chosen = chips
    .filter(chip => chip.enabled && chip.minutes <= wanted)
    .pop();

  return (
    <Screen
      title={heading}
      subtitle={
        isComingUp(status.until, status)
          ? t('freeUntil', { time: format.time(status.until) })
          : t('freeAllDay')
      }
      contentStyle={styles.content}
      footer={
        <Button
          size="large"
          icon="check"
          label={t('book.confirm', {
            range: format.range(chosen.start, chosen.end),
          })}
          onPress={() => book(chosen.minutes, title) && returnHome()}
        />
      }
    >
      <View style={[styles.question, { maxHeight: font(260) }]}>
        <AppText variant="button">{t('howLong')}</AppText>
        <View
          role="radiogroup"
          aria-label={t('howLong')}
          style={[styles.chips, { gap: px(20) }]}
        >
          {chips.map(chip => (
            <DurationChip
              key={chip.minutes}
              chip={chip}
              takenFrom={status.until}
              selected={chip === chosen}
              onPress={() => setWanted(chip.minutes)}
            />
          ))}
        </View>
      </View>
      <TextField
        label={t('book.titleLabel')}
        hint={t('book.optional')}
        icon="pencil-outline"
        value={title}
        onChangeText={setTitle}
        maxLength={MAX_LENGTH.title}
        returnKeyType="done"
        autoComplete="off"
        selectTextOnFocus
        // Its Share and Web search would lead out of the kiosk.
        contextMenuHidden
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly' },
  question: { flexGrow: 1, gap: spacing.md },
  chips: { flexGrow: 1, flexDirection: 'row' },
});

export default BookNowScreen;
