import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, useTheme } from '../../theme';

const QrCode = ({ value, label, size = 320 }) => {
  const side = useTheme().px(size);

  return (
    <View accessible role="img" aria-label={label}>
      {/* A screen has no smudges to correct, and less correction keeps long links coarse. */}
      <QRCode
        value={value}
        size={side}
        quietZone={side / 16}
        ecl="L"
        color={colors.ink}
      />
    </View>
  );
};

export default QrCode;
