import { Button, FileButton, Text } from '@mantine/core';
import { IMPORT_LIMITS } from '@sidelight/rules';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAction } from '../../api/hooks.js';
import Dialog from '../Dialog.jsx';
import Loading from '../Loading.jsx';
import MainButton from '../MainButton.jsx';
import Message from '../Message.jsx';
import SiteDialog from '../places/SiteDialog.jsx';
import ImportFormat from './ImportFormat.jsx';
import ImportPreview from './ImportPreview.jsx';
import UnknownSites from './UnknownSites.jsx';

const upload = (path, bytes, params) =>
  api.post(path, bytes, {
    params,
    headers: { 'Content-Type': 'text/csv' },
    timeout: 120_000,
  });

const ImportDialog = ({ path, title, example, onClose }) => {
  const { t } = useTranslation();
  const forgetFile = useRef(null);
  const [newSite, setNewSite] = useState(null);

  const preview = useMutation({
    mutationFn: async file => {
      if (file.size > IMPORT_LIMITS.bytes) {
        throw new Error(
          t('csv.tooLarge', { mb: IMPORT_LIMITS.bytes / 2 ** 20 }),
        );
      }
      // What is confirmed is what was previewed, even if the file changes.
      const bytes = await file.arrayBuffer();
      return { bytes, plan: await upload(`${path}/preview`, bytes) };
    },
  });
  const { bytes, plan } = preview.data ?? {};
  const confirm = useAction(
    () => upload(path, bytes, { skipInvalid: plan.counts.invalid > 0 }),
    { inlineError: true, success: ({ counts }) => t('csv.done', counts) },
  );
  const count = plan ? plan.counts.create + plan.counts.update : 0;

  const choose = file => {
    confirm.reset();
    preview.mutate(file);
    // So that the same file can be chosen again once it is corrected.
    forgetFile.current();
  };

  if (newSite) {
    return (
      <SiteDialog
        name={newSite}
        onClose={() => {
          setNewSite(null);
          preview.mutate(new File([bytes], preview.variables.name));
        }}
      />
    );
  }

  const buttons = (
    <>
      <Button variant="default" disabled={confirm.isPending} onClick={onClose}>
        {t('cancel')}
      </Button>
      <FileButton
        accept=".csv,.tsv,.txt,text/csv"
        resetRef={forgetFile}
        onChange={file => file && choose(file)}
      >
        {props => (
          <Button
            variant={count > 0 ? 'default' : 'gradient'}
            loading={preview.isPending}
            {...props}
            disabled={confirm.isPending}
          >
            {t(preview.isIdle ? 'csv.choose' : 'csv.chooseAgain')}
          </Button>
        )}
      </FileButton>
      {count > 0 && (
        <MainButton
          loading={confirm.isPending}
          onClick={() => confirm.mutate(undefined, { onSuccess: onClose })}
        >
          {t(plan.counts.invalid > 0 ? 'csv.confirmSome' : 'csv.confirm', {
            count,
            skipped: plan.counts.invalid,
          })}
        </MainButton>
      )}
    </>
  );

  return (
    <Dialog
      busy={confirm.isPending}
      error={confirm.error}
      title={title}
      size="xl"
      onClose={onClose}
      buttons={buttons}
    >
      {plan && (
        <>
          <Text size="sm" c="dimmed">
            {t(
              plan.counts.unchanged < plan.rows.length
                ? 'csv.previewOf'
                : 'csv.nothingIn',
              {
                file: preview.variables.name,
              },
            )}
          </Text>
          {plan.unknownSites.length > 0 && !confirm.isPending && (
            <UnknownSites names={plan.unknownSites} onAdd={setNewSite} />
          )}
          <ImportPreview plan={plan} />
        </>
      )}
      {preview.isPending && <Loading />}
      {!plan && !preview.isPending && <ImportFormat example={example} />}
      {preview.isError && (
        <Message
          tone="error"
          title={t('csv.unreadable', { file: preview.variables.name })}
        >
          {preview.error.message}
        </Message>
      )}
    </Dialog>
  );
};

export default ImportDialog;
