import {
  Button,
  Card,
  Group,
  Table,
  Text,
  VisuallyHidden,
} from '@mantine/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './DataTable.module.css';
import Loaded from './Loaded.jsx';
import Loading from './Loading.jsx';

const Paging = ({ list, onTurn }) => {
  const { t } = useTranslation();
  return (
    <Group className={classes.paging} p="sm" pl="md" gap="xs">
      <Text size="sm" c="dimmed" flex={1}>
        {t('paging.page', { page: list.page })}
      </Text>
      {['previous', 'next'].map(step => (
        <Button
          key={step}
          variant="default"
          disabled={!list[step]}
          onClick={() => {
            list[step]();
            onTurn();
          }}
        >
          {t(`paging.${step}`)}
        </Button>
      ))}
    </Group>
  );
};

/**
 * A card that shows a `useList`. A column is `{ title, render(item), width? }`;
 * one without a title holds the row's controls, under an optional `header`.
 */
const DataTable = ({ label, list, columns, empty, toolbar }) => {
  const { t } = useTranslation();
  const card = useRef(null);
  const lead = columns.find(column => column.title);
  // While another page or search loads, the last rows stay, faded. The last
  // "nothing here" would be untrue.
  const isBusy = list.query.isPlaceholderData;
  const nothing = isBusy ? <Loading /> : empty;

  const table = (
    <Table
      aria-label={label}
      aria-busy={isBusy}
      className={classes.table}
      borderColor="var(--hairline)"
      horizontalSpacing="sm"
      verticalSpacing="sm"
    >
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ title, header, width }, index) => (
            <Table.Th key={index} w={width ?? (title ? undefined : 1)}>
              {title ?? header ?? (
                <VisuallyHidden>{t('actions')}</VisuallyHidden>
              )}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {list.items.map(item => (
          <Table.Tr key={item.id}>
            {columns.map((column, index) => (
              <Table.Td
                key={index}
                mod={column === lead ? { lead: true } : { label: column.title }}
              >
                {column.render(item)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );

  return (
    <Card
      ref={card}
      p={0}
      className={classes.card}
      style={{ '--columns': columns.length }}
    >
      {toolbar && (
        <Group className={classes.bar} p="md" gap="sm">
          {toolbar}
        </Group>
      )}
      <Loaded query={list.query}>
        {() => (list.items.length > 0 ? table : nothing)}
      </Loaded>
      {(list.previous || list.next) && (
        <Paging list={list} onTurn={() => card.current.scrollIntoView()} />
      )}
    </Card>
  );
};

export default DataTable;
