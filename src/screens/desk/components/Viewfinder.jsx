import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  AppText,
  Card,
  EmptyState,
  IconTile,
} from '../../../components/common';
import { useDevice } from '../../../contexts/DeviceContext';
import { useDiagnostics } from '../../../hooks/useDiagnostics';
import { activity } from '../../../navigation/signals';
import { colors, radii, spacing, useTheme } from '../../../theme';

const CORNERS =
  'M15 32V21a6 6 0 0 1 6-6h11M68 15h11a6 6 0 0 1 6 6v11M85 68v11a6 6 0 0 1-6 6H68M32 85H21a6 6 0 0 1-6-6V68';

const Viewfinder = ({ onCode }) => {
  const { t } = useTranslation('desk');
  const { Scanner } = useDevice().camera;
  const { px, largeText } = useTheme();
  const report = useDiagnostics();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="busy"
        title={t('cameraFailed.title')}
        message={t('cameraFailed.message')}
        actions={[{ label: t('retry'), onPress: () => setHasFailed(false) }]}
      />
    );
  }

  return (
    <View style={[styles.row, { gap: px(spacing.xl) }]}>
      <View style={styles.camera}>
        <Scanner
          style={StyleSheet.absoluteFill}
          onCode={text => {
            activity.emit();
            onCode(text);
          }}
          onError={error => {
            report('camera', String(error));
            setHasFailed(true);
          }}
        />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS}
              fill="none"
              stroke={colors.white}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <Card style={[styles.guide, { gap: px(spacing.lg) }]}>
        {!largeText && <IconTile icon="cellphone-screenshot" size={80} />}
        <AppText variant="card">{t('guide')}</AppText>
        <AppText color={colors.secondary}>{t('privacy')}</AppText>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  camera: {
    flex: 3,
    overflow: 'hidden',
    borderRadius: radii.banner,
    backgroundColor: colors.ink,
  },
  guide: { flex: 2, justifyContent: 'center' },
});

export default Viewfinder;
