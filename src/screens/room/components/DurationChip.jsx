import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Chip } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';

/** `takenFrom` is null when it is the stored schedule that ends, not the free time. */
const DurationChip = ({ chip, takenFrom, ...chipProps }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const time = format.time(chip.enabled ? chip.end : takenFrom);
  const [whyNot, reason] = takenFrom
    ? [t('takenFrom', { time }), t('book.tooLong', { time })]
    : [t('book.notKnown'), t('book.noSchedule')];
  const caption = chip.enabled ? t('until', { time }) : whyNot;

  return (
    <Chip
      {...chipProps}
      label={`${t('minutes', chip)}, ${caption}`}
      disabledReason={!chip.enabled && reason}
      style={styles.chip}
    >
      {color => (
        <>
          <AppText variant="display" size={76} color={color}>
            {chip.minutes}
            <AppText variant="heading" color={color}>
              {` ${t('book.minuteUnit')}`}
            </AppText>
          </AppText>
          <AppText center color={color}>
            {caption}
          </AppText>
        </>
      )}
    </Chip>
  );
};

const styles = StyleSheet.create({
  chip: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});

export default DurationChip;
