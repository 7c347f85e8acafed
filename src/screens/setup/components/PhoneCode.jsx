import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, QrCode } from '../../../components/common';
import { colors, radii, spacing, useTheme } from '../../../theme';

const PhoneCode = ({ url, userCode }) => {
  const { t } = useTranslation('setup');
  const { palette, px } = useTheme();

  return (
    <View style={[styles.row, { gap: px(20) }]}>
      <QrCode value={url} label={t('phone.qr')} size={260} />
      <View style={styles.text}>
        <AppText variant="heading">{t('phone.scan')}</AppText>
        <AppText color={colors.secondary}>{t('phone.type')}</AppText>
        <View style={[styles.code, { backgroundColor: palette.soft }]}>
          <AppText
            center
            testID="user-code"
            variant="card"
            size={40}
            color={palette.strong}
          >
            {userCode}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.md },
  code: { paddingVertical: spacing.md, borderRadius: radii.button },
});

export default memo(PhoneCode);
