import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { displayName } from '../../../../app.json';
import { AppText, Button, Mark } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import Mesh from './Mesh';
import Step from './Step';

const STEPS = ['server', 'signIn', 'room'];

/** The question and the steps on the left; the step's own card on the right. */
const SetupLayout = ({ step, tenant, admin, onBack, children }) => {
  const { t } = useTranslation('setup');
  const { palette, px, largeText } = useTheme();
  const position = STEPS.indexOf(step);
  const answers = [tenant?.serverUrl.replace(/^\w+:\/\//, ''), admin];
  const gutter = px(largeText ? spacing.xxl : 72);
  const edge = px(largeText ? spacing.xl : 56);

  return (
    <SafeAreaView style={styles.fill}>
      <Mesh />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.columns, { paddingHorizontal: gutter, gap: px(40) }]}
      >
        <ScrollView
          style={[styles.aside, { width: px(404) }]}
          contentContainerStyle={[
            styles.asideContent,
            { paddingVertical: edge, gap: px(spacing.lg) },
          ]}
        >
          <View style={styles.brand}>
            <Mark />
            <AppText variant="card" color={palette.strong}>
              {displayName}
            </AppText>
          </View>
          <View style={{ gap: px(largeText ? spacing.md : 36) }}>
            <AppText role="heading" variant="title" size={largeText ? 34 : 46}>
              {t(`${step}.title`)}
            </AppText>
            <View role="list" style={{ gap: px(spacing.md) }}>
              {STEPS.map((name, index) => (
                <Step
                  key={name}
                  number={index + 1}
                  label={t(`${name}.step`)}
                  answer={answers[index]}
                  isDone={index < position}
                  isCurrent={index === position}
                />
              ))}
            </View>
          </View>
          <View style={[styles.back, { minHeight: px(72) }]}>
            {onBack && (
              <Button
                variant="secondary"
                icon="arrow-left"
                label={t('back')}
                onPress={onBack}
              />
            )}
          </View>
        </ScrollView>
        <View style={[styles.main, { paddingVertical: edge }]}>{children}</View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  aside: { flexGrow: 0, flexShrink: 0 },
  asideContent: { flexGrow: 1, justifyContent: 'space-between' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  back: { alignItems: 'flex-start' },
  main: { flex: 1, justifyContent: 'center' },
});

export default SetupLayout;
