import { useState } from 'react';
import { MAX_LENGTH } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { AppText, Button, TextField } from '../../components/common';
import { useAdminErrorText } from '../../hooks/useAdminErrorText';
import { useKiosk } from '../../hooks/useKiosk';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTenantLookup } from '../../hooks/useTenantDescriptor';
import { colors } from '../../theme';
import Callout from './components/Callout';
import FormCard from './components/FormCard';
import SetupLayout from './components/SetupLayout';

const ServerScreen = ({ navigation }) => {
  const { t } = useTranslation('setup');
  const errorText = useAdminErrorText();
  const { serverUrl, unpairedReason, tenant: former } = useKiosk();
  const waiting = useSyncStatus().queue.length;
  const [address, setAddress] = useState(serverUrl ?? '');
  const lookup = useTenantLookup();
  const problem = lookup.error && errorText(lookup.error.code);

  const edit = text => {
    setAddress(text);
    lookup.reset();
  };
  const submit = () =>
    lookup.mutate(address, {
      onSuccess: tenant => navigation.navigate('SignIn', { tenant }),
    });

  return (
    <SetupLayout step="server">
      <FormCard>
        {unpairedReason && (
          <Callout
            tone="soon"
            title={t(`unpaired.${unpairedReason}`)}
            help={
              waiting > 0 && former
                ? t('unpaired.waiting', { count: waiting, tenant: former.name })
                : t('unpaired.help')
            }
          />
        )}
        <TextField
          label={t('server.label')}
          placeholder="rooms.example.com/t/acme"
          value={address}
          error={problem?.title}
          onChangeText={edit}
          onSubmitEditing={submit}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_LENGTH.url}
        />
        <AppText color={colors.secondary}>
          {problem?.help ?? t('server.help')}
        </AppText>
        <Button
          label={t('server.continue')}
          busy={lookup.isPending}
          onPress={submit}
        />
      </FormCard>
    </SetupLayout>
  );
};

export default ServerScreen;
