import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing, useTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';

const variantFor = ({ length }) =>
  (length > 70 && 'heading') || (length > 32 && 'card') || 'title';

/** The frame of every screen below Room Home. Pass `scroll={false}` around a list. */
const Screen = ({
  title,
  subtitle,
  onBack,
  accessory,
  footer,
  scroll = true,
  contentStyle,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { px, largeText } = useTheme();
  const gutter = { paddingHorizontal: px(largeText ? 40 : 72) };
  const edge = px(largeText ? spacing.xl : 44);
  const gap = px(spacing.xl);
  const content = [
    gutter,
    { gap, paddingBottom: footer ? gap / 2 : edge },
    contentStyle,
  ];

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.header,
            gutter,
            { gap: px(20), paddingTop: edge, paddingBottom: gap },
          ]}
        >
          <Button
            iconOnly
            variant="secondary"
            icon="arrow-left"
            label={t('back')}
            onPress={onBack ?? navigation.goBack}
          />
          <View style={styles.fill}>
            <AppText
              role="heading"
              variant={variantFor(title)}
              numberOfLines={3}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText color={colors.secondary} numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {accessory}
        </View>
        {scroll ? (
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {footer && (
          <View style={[gutter, { paddingTop: gap / 2, paddingBottom: edge }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});

export default Screen;
