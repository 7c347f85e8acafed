import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Gradient } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { radii, spacing, tones, useTheme } from '../../../theme';
import { dotted } from '../../../utils/dotted';
import { checkInDeadline, statusLine } from '../statusWords';
import BannerActions from './BannerActions';
import BannerHeader from './BannerHeader';
import StatusWord from './StatusWord';

const TONES = {
  free: tones.free,
  startingSoon: tones.soon,
  busy: tones.busy,
  unknown: tones.neutral,
};

const StatusBanner = ({ status }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { px, largeText } = useTheme();
  const { state, room, now, current, next, isLoading } = status;
  const { gradient, onGradient } = TONES[state];
  const deadline =
    state !== 'free' && checkInDeadline(t, format, current ?? next);
  const isLongLine = deadline || state === 'unknown';
  // Two check-in cards leave room for one line only.
  const isCrowded = status.awaitingCheckIn.length > 1;
  const longLineSize = isCrowded ? 20 : 28;
  const line = statusLine(t, format, status);

  return (
    <View
      style={[
        styles.banner,
        {
          paddingHorizontal: px(36),
          paddingVertical: px(largeText ? 28 : 32),
          gap: px(spacing.md),
        },
      ]}
    >
      <Gradient colors={gradient} radius={radii.banner} />
      <BannerHeader room={room} time={format.time(now)} color={onGradient} />
      <View style={styles.status}>
        <StatusWord
          word={t(isLoading ? 'status.loading' : `status.${state}`)}
          color={onGradient}
        />
        {!isLoading && (
          <AppText
            variant="card"
            weight="bold"
            size={isLongLine ? longLineSize : 32}
            color={onGradient}
          >
            {deadline && largeText && !isCrowded
              ? `${line}\n${deadline}`
              : dotted(line, deadline)}
          </AppText>
        )}
      </View>
      <BannerActions status={status} />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { flex: 1 },
  status: { flex: 1, justifyContent: 'center', paddingBottom: spacing.xs },
});

export default StatusBanner;
