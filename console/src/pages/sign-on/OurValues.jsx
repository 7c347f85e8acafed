import { Anchor, Group, SegmentedControl } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import CopyField from '../../components/CopyField.jsx';

const DOWNLOADS = {
  metadataUrl: 'sidelight.xml',
  certificateUrl: 'sidelight.cer',
};

const OurValues = ({ form, ours }) => {
  const { t } = useTranslation('sign-on');
  const isSaml = form.values.protocol === 'saml';
  return (
    <>
      <SegmentedControl
        aria-label={t('ours.protocol')}
        data={['oidc', 'saml'].map(value => ({
          value,
          label: t(`protocols.${value}`),
        }))}
        {...form.getInputProps('protocol')}
      />
      {(isSaml ? ['entityId', 'acsUrl'] : ['redirectUri']).map(name => (
        <CopyField key={name} label={t(`ours.${name}`)} value={ours[name]} />
      ))}
      {isSaml && (
        <Group>
          {Object.entries(DOWNLOADS).map(([name, file]) => (
            <Anchor
              key={name}
              size="sm"
              fw={700}
              href={ours[name]}
              download={file}
            >
              {t(`ours.${name}`)}
            </Anchor>
          ))}
        </Group>
      )}
    </>
  );
};

export default OurValues;
