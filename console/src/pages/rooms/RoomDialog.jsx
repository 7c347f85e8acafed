import { NumberInput, SimpleGrid, Switch, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DEFAULT_RELEASE_MINUTES, MAX_LENGTH, RANGE } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import { useSiteField } from '../../components/places/useSiteField.jsx';
import {
  optionalText,
  requiredText,
  wholeNumber,
} from '../../utils/validation.js';

/** Edits `room`, or adds one, at first to `siteId`. */
const RoomDialog = ({ room, siteId, onClose }) => {
  const { t } = useTranslation('rooms');
  const siteField = useSiteField();

  const form = useForm({
    initialValues: {
      name: room?.name ?? '',
      siteId: room?.siteId ?? siteId ?? '',
      floor: room?.floor ?? '',
      capacity: room?.capacity ?? '',
      zone: room?.zone ?? '',
      checkInRequired: room?.checkInRequired ?? false,
      autoReleaseMinutes: room?.autoReleaseMinutes ?? DEFAULT_RELEASE_MINUTES,
    },
    validate: {
      name: requiredText(MAX_LENGTH.name),
      siteId: siteField.validate,
      floor: wholeNumber(RANGE.floor),
      capacity: wholeNumber(RANGE.capacity),
      zone: optionalText(MAX_LENGTH.zone),
      autoReleaseMinutes: (value, { checkInRequired }) =>
        checkInRequired ? wholeNumber(RANGE.autoReleaseMinutes)(value) : null,
    },
    transformValues: values => ({
      name: values.name.trim(),
      siteId: values.siteId || undefined,
      floor: Number(values.floor),
      capacity: Number(values.capacity),
      zone: values.zone.trim(),
      checkInRequired: values.checkInRequired,
      autoReleaseMinutes: values.checkInRequired
        ? Number(values.autoReleaseMinutes)
        : undefined,
    }),
  });

  const numberField = (field, label = t(`fields.${field}`)) => (
    <NumberInput
      label={label}
      // Phones' number pads have no minus sign, and basements need one.
      inputMode={RANGE[field].minimum < 0 ? 'text' : 'numeric'}
      hideControls
      {...form.getInputProps(field)}
    />
  );

  return (
    <FormDialog
      title={t(room ? 'editRoom' : 'add')}
      form={form}
      onSubmit={values =>
        room
          ? api.patch(`/rooms/${room.id}`, values)
          : api.post('/rooms', values)
      }
      onClose={onClose}
      success={({ name }) => t('place.saved', { name })}
    >
      <TextInput
        data-autofocus
        label={t('place.name')}
        {...form.getInputProps('name')}
      />
      {siteField.draw(form)}
      <SimpleGrid cols={2}>
        {numberField('floor', t('place.floor'))}
        {numberField('capacity')}
      </SimpleGrid>
      <TextInput
        label={t('place.zone')}
        description={t('place.zoneHint')}
        {...form.getInputProps('zone')}
      />
      <Switch
        label={t('fields.checkInRequired')}
        description={t('fields.checkInHint')}
        {...form.getInputProps('checkInRequired', { type: 'checkbox' })}
      />
      {form.values.checkInRequired && numberField('autoReleaseMinutes')}
    </FormDialog>
  );
};

export default RoomDialog;
