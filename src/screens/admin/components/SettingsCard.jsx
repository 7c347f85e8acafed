import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Chip, showNotice } from '../../../components/common';
import { useAdminErrorText } from '../../../hooks/useAdminErrorText';
import { useHomeOnSessionEnd } from '../../../hooks/useHomeOnSessionEnd';
import { useKiosk } from '../../../hooks/useKiosk';
import { useChangeKiosk } from '../../../hooks/useKioskAdmin';
import { languages } from '../../../i18n';
import { spacing, useTheme } from '../../../theme';
import SwitchRow from './SwitchRow';

/** Shows what the server has saved, so a change that fails never looks made. */
const SettingsCard = ({ session, style }) => {
  const { t } = useTranslation('admin');
  const { px, largeText } = useTheme();
  const errorText = useAdminErrorText();
  const kiosk = useKiosk();
  const { mutate: save, error } = useChangeKiosk(session, {
    onError: ({ code }) =>
      code !== 'unauthorized' &&
      showNotice(t('settings.notSaved'), {
        description: errorText(code).title,
      }),
  });
  useHomeOnSessionEnd(error);

  // With large text the card has the screen's whole width.
  const share = largeText ? styles.quarter : styles.half;
  const usual = languages[kiosk.tenant?.defaultLanguage]?.name;
  const choices = [
    ...Object.entries(languages).map(([code, { name }]) => [code, name]),
    [null, t('settings.defaultLanguage', { language: usual })],
  ];

  return (
    <Card style={[styles.card, { gap: px(spacing.lg) }, style]}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('settings.language')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('settings.language')}
        style={[styles.choices, { gap: px(spacing.md) }]}
      >
        {choices.map(([language, label]) => (
          <Chip
            key={label}
            label={label}
            selected={language === kiosk.ownLanguage}
            onPress={() => save({ language })}
            style={[styles.choice, language && share]}
          />
        ))}
      </View>
      <SwitchRow
        label={t('settings.largeText')}
        help={t('settings.largeTextHelp')}
        isOn={kiosk.largeText}
        onChange={isOn => save({ largeText: isOn })}
      />
      <SwitchRow
        label={t('settings.voice')}
        help={t(`settings.${kiosk.speechAvailable ? 'voiceHelp' : 'noSpeech'}`)}
        isOn={kiosk.voiceEnabled}
        onChange={isOn => save({ voiceEnabled: isOn })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { flexBasis: '100%', flexGrow: 1 },
  half: { flexBasis: '40%' },
  quarter: { flexBasis: '20%' },
});

export default SettingsCard;
