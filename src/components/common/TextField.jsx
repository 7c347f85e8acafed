import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { activity } from '../../navigation/signals';
import { colors, fonts, radii, spacing, tones, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const TextField = ({
  label,
  hint,
  hideLabel = false,
  icon,
  error,
  style,
  ...inputProps
}) => {
  const { palette, px, font, target } = useTheme();
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? palette.strong : colors.outline;
  const inset = px(spacing.xl);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText variant="button">
          {label}
          {hint && (
            <AppText
              variant="button"
              weight="semiBold"
              color={colors.secondary}
            >
              {` ${hint}`}
            </AppText>
          )}
        </AppText>
      )}
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          allowFontScaling={false}
          // In landscape Android would otherwise cover the screen with its own editor.
          disableFullscreenUI
          placeholderTextColor={colors.secondary}
          {...inputProps}
          onChange={activity.emit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            {
              minHeight: target(80),
              fontSize: font(24),
              paddingRight: inset,
              paddingLeft: icon ? inset + font(40) : inset,
              borderColor: error ? tones.busy.strong : calmBorder,
              outlineColor: error ? tones.busy.strong : palette.strong,
            },
          ]}
        />
        {icon && (
          <View style={[styles.icon, { left: inset }]}>
            <Icon name={icon} color={colors.secondary} />
          </View>
        )}
      </View>
      {Boolean(error) && (
        <AppText
          role="alert"
          aria-live="polite"
          weight="bold"
          color={tones.busy.strong}
        >
          {error}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  box: { justifyContent: 'center' },
  input: {
    color: colors.ink,
    fontFamily: fonts.semiBold,
    backgroundColor: colors.card,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  icon: { position: 'absolute', pointerEvents: 'none' },
});

export default TextField;
