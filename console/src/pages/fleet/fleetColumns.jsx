import { Anchor, Badge, Checkbox, Text } from '@mantine/core';
import {
  mdiLinkOff,
  mdiPulse,
  mdiSwapHorizontal,
  mdiTuneVariant,
} from '@mdi/js';
import { LOW_BATTERY_PCT } from '@sidelight/rules';
import Ago from '../../components/Ago.jsx';
import RoomLink from '../../components/places/RoomLink.jsx';
import RowMenu from '../../components/RowMenu.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import DiagnosticsDialog from './DiagnosticsDialog.jsx';
import KioskSettingsDialog from './KioskSettingsDialog.jsx';
import ReassignDialog from './ReassignDialog.jsx';
import UnpairDialog from './UnpairDialog.jsx';

const quiet = words => (
  <Text span inherit c="dimmed">
    {words}
  </Text>
);

export const fleetColumns = ({ t, kiosks, selected, open }) => {
  const selector = (label, some) => {
    const count = some.filter(({ id }) => selected.has(id)).length;
    const checked = count === some.length;
    return (
      <Checkbox
        aria-label={label}
        checked={checked}
        indeterminate={count > 0 && !checked}
        onChange={() =>
          some.forEach(({ id }) => selected[checked ? 'delete' : 'add'](id))
        }
      />
    );
  };

  const siteAndSettings = ({ siteName, language, largeText, voiceEnabled }) =>
    [
      siteName,
      language && t(`languages.${language}`),
      largeText && t('settings.largeText'),
      !voiceEnabled && t('voiceOff'),
    ]
      .filter(Boolean)
      .join(' · ');

  const battery = ({ batteryPct: value }) => {
    if (value === null) {
      return quiet(t('unknown'));
    }
    return value <= LOW_BATTERY_PCT ? (
      <Badge color="yellow">{t('batteryLow', { value })}</Badge>
    ) : (
      t('percent', { value })
    );
  };

  const menu = kiosk => [
    {
      label: t('settings.action'),
      icon: mdiTuneVariant,
      onClick: () => open(KioskSettingsDialog, { ids: [kiosk.id], kiosk }),
    },
    {
      label: t('reassign.action'),
      icon: mdiSwapHorizontal,
      onClick: () => open(ReassignDialog, { kiosk }),
    },
    {
      label: t('diagnostics.action'),
      icon: mdiPulse,
      onClick: () => open(DiagnosticsDialog, { kiosk }),
    },
    {
      label: t('unpair.action'),
      icon: mdiLinkOff,
      danger: true,
      onClick: () => open(UnpairDialog, { kiosk }),
    },
  ];

  return [
    {
      header: selector(t('select.page'), kiosks),
      render: kiosk =>
        selector(t('select.one', { room: kiosk.roomName }), [kiosk]),
    },
    {
      title: t('columns.room'),
      render: kiosk => (
        <TwoLines detail={siteAndSettings(kiosk)}>
          <RoomLink id={kiosk.roomId} name={kiosk.roomName} />
        </TwoLines>
      ),
    },
    {
      title: t('columns.state'),
      render: ({ online }) => (
        <Badge color={online ? 'green' : 'red'}>
          {t(online ? 'online' : 'offline')}
        </Badge>
      ),
    },
    {
      title: t('columns.heartbeat'),
      render: kiosk => <Ago at={kiosk.lastHeartbeatAt} />,
    },
    { title: t('columns.battery'), render: battery },
    {
      title: t('columns.queue'),
      render: ({ queueSize: count }) =>
        count > 0 ? (
          <Badge color="yellow">{t('waiting', { count })}</Badge>
        ) : (
          quiet(t('queueEmpty'))
        ),
    },
    {
      title: t('columns.version'),
      render: kiosk => kiosk.appVersion ?? quiet(t('unknown')),
    },
    {
      title: t('columns.diagnostics'),
      render: kiosk =>
        kiosk.lastDiagnosticAt ? (
          <Anchor
            component="button"
            inherit
            onClick={() => open(DiagnosticsDialog, { kiosk })}
          >
            <Ago at={kiosk.lastDiagnosticAt} />
          </Anchor>
        ) : (
          quiet(t('none'))
        ),
    },
    { render: kiosk => <RowMenu name={kiosk.roomName} items={menu(kiosk)} /> },
  ];
};
