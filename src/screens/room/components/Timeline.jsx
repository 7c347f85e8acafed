import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { HOUR, nearestMeeting } from '@sidelight/rules';
import { AppText, Backdrop } from '../../../components/common';
import { useFollowingScroll } from '../../../hooks/useFollowingScroll';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, spacing, useTheme } from '../../../theme';
import { hourHeightFor, hourMarks, inLanes, isAhead } from '../dayLayout';
import HourGrid from './HourGrid';
import TimelineBlock from './TimelineBlock';

const Timeline = ({ entries, day, now, onOpen }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { font } = useTheme();
  const gutter = font(16) * 4;
  const row = font(16) * 2;
  const blocks = inLanes(entries);
  const hourHeight = hourHeightFor(blocks, font(16) * 5.5, row);
  const yOf = time => row / 2 + ((time - day.start) / HOUR) * hourHeight;
  // The view starts on the hour before this one.
  const viewTop =
    Math.max(0, Math.floor((now - day.start) / HOUR) - 1) * hourHeight;
  const following = useFollowingScroll(viewTop);

  const openNearest = ({ nativeEvent: { locationY } }) => {
    const time = day.start + ((locationY - row / 2) / hourHeight) * HOUR;
    const nearest = nearestMeeting(entries, time);
    if (nearest) {
      onOpen(nearest.booking);
    }
  };

  const renderBlock = ({
    booking,
    phase,
    clashes,
    start,
    end,
    lane,
    lanes,
  }) => {
    const top = yOf(start);
    const height = yOf(end) - top;
    // A long meeting's title moves down with the day, so that it stays in view.
    const labelTop =
      height > row * 4
        ? Math.min(Math.max(viewTop - top, 0), height - row * 2.5) + spacing.md
        : undefined;

    return (
      <TimelineBlock
        key={booking.id}
        top={top}
        height={height}
        lane={lane}
        lanes={lanes}
        booking={booking}
        phase={phase}
        clashes={clashes}
        lines={height >= row * 1.75 ? 2 : 1}
        labelTop={labelTop}
        onOpen={onOpen}
      />
    );
  };

  return (
    <ScrollView
      {...following}
      role="group"
      aria-label={t('agenda.timeline')}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
    >
      <View style={[styles.day, { height: yOf(day.end) + row }]}>
        <Backdrop onPress={openNearest}>
          <HourGrid
            day={day}
            hourHeight={hourHeight}
            gutter={gutter}
            rowHeight={row}
            covered={hourMarks(day).find(
              mark => Math.abs(yOf(mark) - yOf(now)) < row * 0.7,
            )}
          />
          <View style={[styles.now, { top: yOf(now) - row / 2, height: row }]}>
            <View style={[styles.nowPill, { width: gutter - spacing.xs }]}>
              <AppText
                center
                variant="small"
                weight="extraBold"
                color={colors.white}
              >
                {format.time(now)}
              </AppText>
            </View>
            <View style={styles.nowLine} />
          </View>
        </Backdrop>
        {!entries.some(isAhead) && (
          <AppText
            center
            variant="label"
            color={colors.secondary}
            style={[
              styles.empty,
              {
                left: gutter,
                top:
                  Math.min(viewTop + hourHeight * 2.5, yOf(day.end)) +
                  spacing.xs,
              },
            ]}
          >
            {t('agenda.empty')}
          </AppText>
        )}
        <View style={[styles.lanes, { marginLeft: gutter }]}>
          {blocks.map(renderBlock)}
        </View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  day: { marginRight: spacing.sm },
  empty: { position: 'absolute', right: 0 },
  lanes: { flex: 1, pointerEvents: 'box-none' },
  now: {
    position: 'absolute',
    left: 0,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  nowPill: {
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.ink },
});

export default Timeline;
