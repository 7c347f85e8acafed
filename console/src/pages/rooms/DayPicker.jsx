import { ActionIcon, Button, Group, TextInput } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { shiftDate } from '@sidelight/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon.jsx';
import { isDate } from '../../utils/time.js';

const DayPicker = ({ date, today, onChange }) => {
  const { t } = useTranslation('rooms');
  // While a year is being typed, the field holds dates such as 0020-01-08.
  const [draft, setDraft] = useState(null);

  const type = ({ target: { value } }) => {
    setDraft(value);
    if (isDate(value)) {
      onChange(value);
    }
  };
  const step = (label, icon, days) => (
    <ActionIcon
      aria-label={label}
      variant="default"
      size="input-sm"
      onClick={() => onChange(shiftDate(date, days))}
    >
      <Icon path={icon} />
    </ActionIcon>
  );

  return (
    <Group gap={6}>
      {step(t('day.previous'), mdiChevronLeft, -1)}
      <TextInput
        type="date"
        aria-label={t('day.date')}
        value={draft ?? date}
        onChange={type}
        onBlur={() => setDraft(null)}
      />
      {step(t('day.next'), mdiChevronRight, 1)}
      {date !== today && (
        <Button variant="subtle" px="xs" onClick={() => onChange(today)}>
          {t('day.today')}
        </Button>
      )}
    </Group>
  );
};

export default DayPicker;
