import { Text } from '@mantine/core';
import { mdiClipboardTextClockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useList } from '../../api/hooks.js';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { formatDateTime } from '../../utils/time.js';

// "room.created" and "largeText" read well enough as words to need no text of their own.
const inWords = name =>
  name
    .replace(/[._]|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/^./, letter => letter.toUpperCase());

const AuditPage = () => {
  const { t } = useTranslation('sign-on');
  const list = useList('/audit-events');

  const show = value => {
    if (typeof value === 'boolean') {
      return t(value ? 'audit.yes' : 'audit.no');
    }
    return typeof value === 'string' ? value : JSON.stringify(value);
  };
  const describe = ({ target, detail: { reason, via, ...fields } }) =>
    reason ??
    (via && t(`audit.via.${via}`)) ??
    Object.entries(fields)
      .map(([name, value]) => [name, [value ?? []].flat().map(show).join(', ')])
      .filter(
        ([name, value]) =>
          value && value !== target && !/(^id|Id)s?$/.test(name),
      )
      .map(
        ([name, value]) =>
          `${t(`audit.fields.${name}`, inWords(name))}: ${value}`,
      )
      .join(' · ');

  const columns = [
    {
      title: t('audit.event'),
      width: '25%',
      render: ({ action, target }) => (
        <TwoLines detail={target}>
          <Text
            span
            inherit
            c={action.endsWith('.refused') ? 'red.9' : undefined}
          >
            {t(`audit.actions.${action}`, inWords(action))}
          </Text>
        </TwoLines>
      ),
    },
    {
      title: t('audit.who'),
      width: '28%',
      render: ({ actor, actorKind, address }) => {
        const kind = actorKind && t(`callers.${actorKind}`);
        return (
          <TwoLines
            detail={[actor && kind, address].filter(Boolean).join(' · ')}
          >
            {actor ?? kind ?? t('audit.unknown')}
          </TwoLines>
        );
      },
    },
    { title: t('audit.details'), render: describe },
    {
      title: t('audit.when'),
      width: 170,
      render: ({ at }) => (
        <time dateTime={at} title={at}>
          {formatDateTime(at)}
        </time>
      ),
    },
  ];

  return (
    <>
      <PageHeader title={t('audit.title')} description={t('audit.lead')} />
      <DataTable
        label={t('audit.title')}
        list={list}
        columns={columns}
        empty={
          <Empty icon={mdiClipboardTextClockOutline} title={t('audit.empty')} />
        }
      />
    </>
  );
};

export default AuditPage;
