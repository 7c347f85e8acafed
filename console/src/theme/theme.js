import { createTheme } from '@mantine/core';
import { filterOptions } from '../utils/filterOptions.js';

const fontFamily = 'Manrope, system-ui, sans-serif';
const shades = list => list.split(' ');

// Shade 7 carries white text and shade 9 sits on shades 0 to 2, at 4.5:1 or more.
const colors = {
  blue: shades(
    '#F0F6FF #E4EEFE #CADCFB #A3C4F6 #72A5EF #4389E6 #1570DB #1160C8 #0D4CB0 #0A3A9B',
  ),
  green: shades(
    '#EEFAF2 #DFF5E7 #BDE9CD #8FD7AB #5BBF84 #2BA35F #0A8542 #08773B #066933 #045C2C',
  ),
  red: shades(
    '#FEF2F3 #FDE6E8 #FACBCF #F4A3AA #EC757F #E14D58 #D42F3A #BE2532 #A71C2B #8F1424',
  ),
  yellow: shades(
    '#FFF9E8 #FEF1CC #FDE4A0 #FCD777 #FCC94D #F9B42C #F59E0B #A15C07 #854D0E #713F12',
  ),
};

const defaults = defaultProps => ({ defaultProps });

export const theme = createTheme({
  colors,
  black: '#111827',
  primaryColor: 'blue',
  primaryShade: 7,
  defaultGradient: { from: 'blue.9', to: 'blue.6', deg: 90 },
  fontFamily,
  fontWeights: { regular: '600', medium: '700', bold: '800' },
  headings: { fontFamily, fontWeight: '800' },
  defaultRadius: 'md',
  radius: { md: '0.625rem', lg: '1rem', xl: '1.25rem' },
  shadows: { xs: '0 2px 10px rgb(17 24 39 / 4%)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: defaults({ radius: 'lg' }),
    Badge: defaults({ variant: 'light', size: 'lg', tt: 'none', fw: 700 }),
    Card: defaults({ withBorder: true, radius: 'lg', shadow: 'xs', p: 'lg' }),
    Checkbox: defaults({ radius: 'sm' }),
    InputWrapper: defaults({
      inputWrapperOrder: ['label', 'input', 'error', 'description'],
    }),
    Menu: defaults({ position: 'bottom-end', shadow: 'md' }),
    Select: defaults({
      allowDeselect: false,
      checkIconPosition: 'right',
      filter: filterOptions,
      comboboxProps: { keepMounted: false, shadow: 'md' },
    }),
  },
});

export const cssVariables = () => ({
  variables: { '--ground': '#F7F8FD', '--hairline': '#E6E8F0' },
  light: {
    '--mantine-color-dimmed': '#566072',
    '--mantine-color-placeholder': '#6B7485',
    '--mantine-color-error': colors.red[7],
  },
  dark: {},
});
