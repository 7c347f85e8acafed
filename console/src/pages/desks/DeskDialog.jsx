import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH, RANGE } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import * as valid from '../../utils/validation.js';
import { useSiteField } from '../sites/useSiteField.jsx';

const BLANK = { name: '', floor: '', zone: '', siteId: '' };

/** Edits `desk`, or adds one. */
const DeskDialog = ({ desk, onClose }) => {
  const { t } = useTranslation('rooms');
  const siteField = useSiteField();
  const form = useForm({
    initialValues: desk ?? BLANK,
    validate: {
      name: valid.requiredText(MAX_LENGTH.name),
      siteId: siteField.validate,
      floor: valid.wholeNumber(RANGE.floor),
      zone: valid.optionalText(MAX_LENGTH.zone),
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
    label: t(`fields.${name}`),
    ...form.getInputProps(name),
  });

  return (
    <FormDialog
      title={t(desk ? 'desks:editDesk' : 'desks:add')}
      form={form}
      onSubmit={save}
      onClose={onClose}
      success={({ name }) => t('saved', { name })}
    >
      <TextInput data-autofocus {...field('name')} />
      {siteField.draw(form)}
      <TextInput {...field('floor')} />
      <TextInput description={t('fields.zoneHint')} {...field('zone')} />
    </FormDialog>
  );
};

export default DeskDialog;
