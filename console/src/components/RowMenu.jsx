import { ActionIcon, Menu } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from './Icon.jsx';

/** An item is `{ label, icon, onClick, danger? }`; false ones are left out. */
const RowMenu = ({ name, items }) => {
  const { t } = useTranslation();
  const target = useRef(null);
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon
          ref={target}
          aria-label={t('actionsFor', { name })}
          variant="subtle"
          color="gray"
          size={44}
          my={-6}
          display="flex"
        >
          <Icon path={mdiDotsHorizontal} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {items.filter(Boolean).map(({ label, icon, onClick, danger }) => (
          <Menu.Item
            key={label}
            color={danger ? 'red' : undefined}
            leftSection={icon && <Icon path={icon} size={18} />}
            onClick={() => {
              // A dialog gives the focus back to whatever had it.
              target.current.focus();
              onClick();
            }}
            py={10}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
};

export default RowMenu;
