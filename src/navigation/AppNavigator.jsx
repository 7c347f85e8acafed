import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDevice } from '../contexts/DeviceContext';
import { useReturnHome } from '../hooks/useReturnHome';
import { useKiosk } from '../hooks/useKiosk';
import LocaleProvider from '../i18n/LocaleProvider';
import { colors, ThemeProvider } from '../theme';
import NoticeProvider from './NoticeProvider';
import RecoveryBoundary from './RecoveryBoundary';
import Routes from './Routes';
import { activity } from './signals';

const noteTouch = () => {
  activity.emit();
  return false;
};

const AppNavigator = () => {
  const { isPaired, room, tenant, language, largeText } = useKiosk();
  const { keepAwake } = useDevice();
  useReturnHome(isPaired, room?.id);

  useEffect(() => {
    keepAwake.activate();
  }, [keepAwake]);

  return (
    <LocaleProvider
      language={language}
      fallbackLanguage={tenant?.defaultLanguage}
      timezone={room?.timezone}
    >
      <ThemeProvider largeText={largeText}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <View
              style={styles.app}
              onStartShouldSetResponderCapture={noteTouch}
            >
              <NoticeProvider>
                <RecoveryBoundary>
                  <Routes isPaired={isPaired} />
                </RecoveryBoundary>
              </NoticeProvider>
            </View>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </LocaleProvider>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.ground },
});

export default AppNavigator;
