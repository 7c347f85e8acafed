import { Button } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from '../Icon.jsx';
import { useDialog } from '../useDialog.jsx';
import ImportDialog from './ImportDialog.jsx';

/**
 * Imports a CSV file through the routes at `path`. `example` is one row, as
 * `{ required, optional }`, each from a column's heading to a value.
 */
const ImportButton = ({ path, title, example }) => {
  const { t } = useTranslation();
  const [dialog, open] = useDialog();
  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={mdiTrayArrowUp} size={18} />}
        onClick={() => open(ImportDialog, { path, title, example })}
      >
        {t('csv.open')}
      </Button>
      {dialog}
    </>
  );
};

export default ImportButton;
