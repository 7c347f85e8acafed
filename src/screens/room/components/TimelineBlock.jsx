import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AgendaEntry from './AgendaEntry';

const TimelineBlock = ({ top, height, lane, lanes, ...entryProps }) => (
  <View
    style={[
      styles.block,
      {
        top,
        height,
        left: `${(100 * lane) / lanes}%`,
        width: `${100 / lanes}%`,
      },
    ]}
  >
    <AgendaEntry {...entryProps} />
  </View>
);

const styles = StyleSheet.create({
  block: { position: 'absolute', padding: 1.5 },
});

export default memo(TimelineBlock);
