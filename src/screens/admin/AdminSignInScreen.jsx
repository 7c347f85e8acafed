import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, Skeleton } from '../../components/common';
import { useKiosk } from '../../hooks/useKiosk';
import { useTenantDescriptor } from '../../hooks/useTenantDescriptor';
import { useTheme } from '../../theme';
import Problem from '../setup/components/Problem';
import SignInCard from '../setup/components/SignInCard';

const AdminSignInScreen = ({ navigation }) => {
  const { t } = useTranslation('admin');
  const { font } = useTheme();
  const { serverUrl, room } = useKiosk();
  const { data: tenant, error, refetch } = useTenantDescriptor(serverUrl);

  return (
    <Screen title={t('signIn')} subtitle={room?.name} scroll={false}>
      <View style={[styles.middle, { maxWidth: font(720) }]}>
        {tenant && (
          <SignInCard
            tenant={tenant}
            onSignedIn={session =>
              navigation.replace('AdminPanel', { session })
            }
          />
        )}
        {error && <Problem code={error.code} onRetry={refetch} />}
        {!tenant && !error && <Skeleton />}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
  },
});

export default AdminSignInScreen;
