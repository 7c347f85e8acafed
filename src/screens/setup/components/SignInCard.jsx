import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components/common';
import { useSignIn } from '../../../hooks/useSignIn';
import { colors } from '../../../theme';
import FormCard from './FormCard';
import PhoneCode from './PhoneCode';
import Problem from './Problem';

const SignInCard = ({ tenant, initialError, onSignedIn }) => {
  const { t } = useTranslation('setup');
  const signIn = useSignIn({ tenant, initialError, onSignedIn });
  const { way, isBusy, request, error } = signIn;

  if (request) {
    return (
      <FormCard>
        {error && <Problem code={error} />}
        <PhoneCode url={request.url} userCode={request.userCode} />
        <Button
          variant="secondary"
          label={t('cancel')}
          onPress={signIn.cancel}
        />
      </FormCard>
    );
  }

  return (
    <FormCard>
      <AppText variant="card" numberOfLines={2}>
        {tenant.name}
      </AppText>
      {error ? (
        <Problem code={error} />
      ) : (
        <AppText color={colors.secondary}>
          {t(way === 'browser' ? 'signIn.waiting' : 'signIn.help')}
        </AppText>
      )}
      {tenant.browserSignIn && (
        <Button
          icon="shield-account-outline"
          label={t('signIn.browser')}
          busy={isBusy && way === 'browser'}
          onPress={signIn.startInBrowser}
        />
      )}
      <Button
        variant={tenant.browserSignIn ? 'secondary' : 'primary'}
        icon="cellphone"
        label={t('signIn.phone')}
        busy={isBusy && way === 'phone'}
        onPress={signIn.startOnPhone}
      />
    </FormCard>
  );
};

export default SignInCard;
