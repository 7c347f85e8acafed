import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEB_LINK } from '@sidelight/rules';
import { AppText, Button, Dialog, QrCode } from '../../../components/common';
import { useMeetingWords } from '../../../hooks/useMeetingWords';
import { colors, spacing } from '../../../theme';

/** The kiosk joins no calls: it hands the link to a phone. Draws nothing without a link. */
const JoinButton = ({ booking, iconOnly = false }) => {
  const { t } = useTranslation('room');
  const { title } = useMeetingWords(booking);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  if (!WEB_LINK.test(booking.joinUrl)) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="video-outline"
        iconOnly={iconOnly}
        label={t('join.button')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('join.title')}
          onClose={close}
          actions={[{ label: t('done'), onPress: close }]}
        >
          <View style={styles.row}>
            <QrCode value={booking.joinUrl} label={t('join.code')} size={360} />
            <View style={styles.words}>
              <AppText variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              <AppText color={colors.secondary}>{t('join.hint')}</AppText>
              <AppText
                variant="small"
                color={colors.secondary}
                numberOfLines={2}
              >
                {booking.joinUrl.split('/')[2]}
              </AppText>
            </View>
          </View>
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  words: { flex: 1, gap: spacing.md },
});

export default JoinButton;
