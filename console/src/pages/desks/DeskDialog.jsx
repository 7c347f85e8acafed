import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH, RANGE } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import { useSiteField } from '../../components/places/useSiteField.jsx';
import {
  optionalText,
  requiredText,
  wholeNumber,
} from '../../utils/validation.js';

const BLANK = { name: '', floor: '', zone: '', siteId: '' };

/** Edits `desk`, or adds one. */
const DeskDialog = ({ desk, onClose }) => {
  const { t } = useTranslation('desks');
  const siteField = useSiteField();
  const form = useForm({
    initialValues: desk ?? BLANK,
    validate: {
      name: requiredText(MAX_LENGTH.name),
      siteId: siteField.validate,
      floor: wholeNumber(RANGE.floor),
      zone: optionalText(MAX_LENGTH.zone),
    },
  });

  const save = ({ name, floor, zone, siteId }) => {
    const body = {
      name,
      zone,
      floor: Number(floor),
      siteId: siteId || undefined,
    };
    return desk
      ? api.patch(`/desks/${desk.id}`, body)
      : api.post('/desks', body);
  };
  const field = name => ({
    label: t(`place.${name}`),
    ...form.getInputProps(name),
  });

  return (
    <FormDialog
      title={t(desk ? 'editDesk' : 'add')}
      form={form}
      onSubmit={save}
      onClose={onClose}
      success={({ name }) => t('place.saved', { name })}
    >
      <TextInput data-autofocus {...field('name')} />
      {siteField.draw(form)}
      <TextInput {...field('floor')} />
      <TextInput description={t('place.zoneHint')} {...field('zone')} />
    </FormDialog>
  );
};

export default DeskDialog;
