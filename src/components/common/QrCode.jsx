import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, useTheme } from '../../theme';

// A link too long for any QR code must not take the screen down.
const leaveBlank = () => {};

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
        onError={leaveBlank}
        color={colors.ink}
      />
    </View>
  );
};

export default QrCode;
