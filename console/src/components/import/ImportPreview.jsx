import { Badge, Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DataTable from '../DataTable.jsx';
import Message from '../Message.jsx';
import TwoLines from '../TwoLines.jsx';

const PAGE_SIZE = 50;

// In the order they are listed: what needs attention first.
const OUTCOMES = {
  invalid: 'red',
  update: 'blue',
  create: 'green',
  unchanged: 'gray',
};

const ImportPreview = ({ plan }) => {
  const { t } = useTranslation('common', { keyPrefix: 'csv' });
  const [page, setPage] = useState(1);
  const outcomes = Object.keys(OUTCOMES).filter(name => plan.counts[name] > 0);
  const rows = outcomes.flatMap(name =>
    plan.rows.filter(row => row.outcome === name),
  );

  const list = {
    query: { data: plan },
    items: rows
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
      .map(row => ({ ...row, id: row.row })),
    page,
    previous: page > 1 ? () => setPage(page - 1) : undefined,
    next: page * PAGE_SIZE < rows.length ? () => setPage(page + 1) : undefined,
  };

  const describe = ({ column, from, to }) =>
    t(from ? 'changed' : 'set', { column, from, to });

  const columns = [
    {
      title: t('name'),
      width: '30%',
      render: ({ row, name, site }) => (
        <TwoLines
          detail={[t('row', { row }), site].filter(Boolean).join(' · ')}
        >
          {name || t('unnamed')}
        </TwoLines>
      ),
    },
    {
      title: t('outcome'),
      width: 130,
      render: ({ outcome }) => (
        <Badge color={OUTCOMES[outcome]}>{t(`outcomes.${outcome}`)}</Badge>
      ),
    },
    {
      title: t('details'),
      render: ({ problems, changes }) =>
        problems.join(' ') || changes.map(describe).join(' · '),
    },
  ];

  return (
    <>
      <Group gap="xs" role="status">
        {outcomes.map(name => (
          <Badge key={name} color={OUTCOMES[name]}>
            {t(`counts.${name}`, { count: plan.counts[name] })}
          </Badge>
        ))}
      </Group>
      {plan.ignoredColumns.length > 0 && (
        <Message tone="warning">
          {t('ignored', {
            count: plan.ignoredColumns.length,
            columns: plan.ignoredColumns,
          })}
        </Message>
      )}
      <DataTable label={t('preview')} list={list} columns={columns} />
    </>
  );
};

export default ImportPreview;
