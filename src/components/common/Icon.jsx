import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { colors, useTheme } from '../../theme';

const Icon = ({ name, size = 28, color = colors.ink }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={useTheme().font(size)}
    color={color}
  />
);

export default Icon;
