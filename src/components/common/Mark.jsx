import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A door outline with the lit pane beside it. */
const Mark = ({ size = 40, color }) => {
  const { palette, px } = useTheme();
  const paint = color ?? palette.strong;

  return (
    <Svg aria-hidden width={px(size)} height={px(size)} viewBox="0 0 40 40">
      <Rect
        x={4}
        y={4}
        width={19.5}
        height={32}
        rx={4}
        fill="none"
        stroke={paint}
        strokeWidth={3.5}
      />
      <Rect x={28.5} y={2.25} width={9} height={35.5} rx={4} fill={paint} />
    </Svg>
  );
};

export default Mark;
