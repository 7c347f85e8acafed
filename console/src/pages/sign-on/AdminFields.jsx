import { TagsInput, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const AdminFields = ({ form }) => {
  const { t } = useTranslation('sign-on');
  const field = name => ({
    label: t(`admins.${name}`),
    description: t(`admins.${name}Hint`),
    ...form.getInputProps(name),
  });
  return (
    <>
      <TextInput {...field('adminClaim')} />
      {/* Directory group names such as CN=IT,OU=Groups contain commas. */}
      <TagsInput splitChars={[]} {...field('adminValues')} />
      <TagsInput splitChars={[',', ';', ' ']} {...field('adminEmails')} />
    </>
  );
};

export default AdminFields;
