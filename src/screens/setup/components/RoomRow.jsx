import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, Pill } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';

const list = (...parts) => parts.filter(Boolean).join(' · ');

const RoomRow = ({ room, showSite, isCurrent, isPicked, ...rowProps }) => {
  const { t } = useTranslation('setup');
  const { palette, largeText } = useTheme();
  const facts = list(showSite && room.siteName, useFormat().roomFacts(room));
  const note = isCurrent
    ? t('room.current')
    : room.kioskCount > 0 && t('room.hasKiosk');

  // Large text needs the icon's and the pill's width for the room's name.
  return (
    <ListRow
      label={list(room.name, facts, note)}
      icon={!largeText && 'door'}
      title={room.name}
      subtitle={list(facts, largeText && note)}
      {...rowProps}
    >
      {note && !largeText && (
        <Pill tone={isCurrent ? 'admin' : 'neutral'} label={note} />
      )}
      {isPicked && <ActivityIndicator aria-hidden color={palette.strong} />}
    </ListRow>
  );
};

export default RoomRow;
