import { StyleSheet, View } from 'react-native';
import { tones, useTheme } from '../../theme';
import Icon from './Icon';

const IconTile = ({ icon, tone, size = 56 }) => {
  const { palette, font } = useTheme();
  const { soft, strong } = tones[tone] ?? palette;
  const side = font(size);

  return (
    <View
      style={[
        styles.tile,
        {
          width: side,
          height: side,
          borderRadius: side * 0.3,
          backgroundColor: soft,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={strong} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
