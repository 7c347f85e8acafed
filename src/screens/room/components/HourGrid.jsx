import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOUR } from '@sidelight/rules';
import { AppText } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../theme';
import { hourMarks } from '../dayLayout';

/** `covered` is the mark whose label the current time stands on. */
const HourGrid = ({ day, hourHeight, gutter, rowHeight, covered }) => {
  const format = useFormat();

  return hourMarks(day).map(mark => (
    <View
      key={mark}
      style={[
        styles.hour,
        { top: ((mark - day.start) / HOUR) * hourHeight, height: rowHeight },
      ]}
    >
      <AppText
        variant="small"
        color={colors.secondary}
        style={{ width: gutter }}
      >
        {mark !== covered && (mark === day.end ? '24:00' : format.time(mark))}
      </AppText>
      <View style={styles.line} />
    </View>
  ));
};

const styles = StyleSheet.create({
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});

export default memo(HourGrid);
