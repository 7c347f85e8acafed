import { ActionBar, Button, Space, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { getAll } from '../../api/client.js';
import { useAction } from '../../api/hooks.js';
import MainButton from '../../components/MainButton.jsx';
import KioskSettingsDialog from './KioskSettingsDialog.jsx';

const SelectionBar = ({ selected, search, list, open }) => {
  const { t } = useTranslation('fleet');
  const selectAll = useAction(async () => {
    const kiosks = await getAll('/kiosks', {
      params: { search, order: 'name' },
    });
    selected.clear();
    kiosks.forEach(({ id }) => selected.add(id));
  });
  const total = list.query.data?.total;
  const isOnePage = !list.next && !list.previous;
  const isExactlyAll = search
    ? isOnePage &&
      selected.size === list.items.length &&
      list.items.every(({ id }) => selected.has(id))
    : selected.size === total;
  const changeSettings = () =>
    open(KioskSettingsDialog, {
      ids: [...selected],
      onSaved: () => selected.clear(),
    });

  return (
    <>
      {selected.size > 0 && <Space h={96} />}
      <ActionBar
        aria-label={t('select.bar')}
        opened={selected.size > 0}
        onClose={() => selected.clear()}
        withinPortal={false}
        zIndex={90}
        radius="lg"
        shadow="xl"
        bd="1px solid blue.3"
        maw="calc(100vw - 2rem)"
        style={{ flexWrap: 'wrap', justifyContent: 'center' }}
      >
        <Text size="sm" fw={700} px="xs">
          {t('select.count', { count: selected.size })}
        </Text>
        {!isExactlyAll && (
          <Button
            variant="default"
            loading={selectAll.isPending}
            onClick={() => selectAll.mutate()}
          >
            {search ? t('select.matches') : t('select.all', { count: total })}
          </Button>
        )}
        <MainButton onClick={changeSettings}>{t('settings.action')}</MainButton>
        <ActionBar.CloseButton aria-label={t('select.clear')} size="lg" />
      </ActionBar>
    </>
  );
};

export default SelectionBar;
