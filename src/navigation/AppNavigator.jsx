import { StyleSheet, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useIdleReturn } from '../hooks/useIdleReturn';
import { useKiosk } from '../hooks/useKiosk';
import LocaleProvider from '../i18n/LocaleProvider';
import { colors, ThemeProvider } from '../theme';
import RecoveryBoundary from './RecoveryBoundary';
import Routes from './Routes';
import { activity } from './signals';

const noteTouch = () => {
  activity.emit();
  return false;
};

const AppNavigator = () => {
  const { isPaired, room, tenant, language, largeText } = useKiosk();
  useIdleReturn(isPaired);

  return (
    <LocaleProvider
      language={language}
      fallbackLanguage={tenant?.defaultLanguage}
      timezone={room?.timezone}
    >
      <ThemeProvider largeText={largeText}>
        <View style={styles.app} onStartShouldSetResponderCapture={noteTouch}>
          <RecoveryBoundary>
            <Routes isPaired={isPaired} />
          </RecoveryBoundary>
          <NotifierRoot />
        </View>
      </ThemeProvider>
    </LocaleProvider>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.ground },
});

export default AppNavigator;
