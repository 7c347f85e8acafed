import SetupLayout from './components/SetupLayout';
import SignInCard from './components/SignInCard';

const SignInScreen = ({ navigation, route }) => {
  const { tenant, error } = route.params;

  return (
    <SetupLayout step="signIn" tenant={tenant} onBack={navigation.goBack}>
      <SignInCard
        tenant={tenant}
        initialError={error}
        onSignedIn={session =>
          navigation.replace('RoomPick', { tenant, session })
        }
      />
    </SetupLayout>
  );
};

export default SignInScreen;
