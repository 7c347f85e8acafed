export const colors = {
  ground: '#F7F8FD',
  card: '#FFFFFF',
  sunken: '#EEF0F5',
  border: '#E6E8F0',
  outline: '#D8DCE8',
  ink: '#111827',
  secondary: '#566072',
  muted: '#636D80',
  white: '#FFFFFF',
  shade: 'rgba(0, 0, 0, 0.24)',

  scrim: 'rgba(17, 24, 39, 0.68)',
};

// `onGradient` is the text on `gradient`; `strong` is the text on `soft` and on white.
export const tones = {
  free: {
    gradient: ['#045C2C', '#0A8542'],
    onGradient: colors.white,
    strong: '#045C2C',
    soft: '#DFF3E6',
  },
  busy: {
    gradient: ['#8F1424', '#D42F3A'],
    onGradient: colors.white,
    strong: '#8F1424',
    soft: '#FDEBEB',
  },
  soon: {
    gradient: ['#F59E0B', '#FCC94D'],
    onGradient: colors.ink,
    strong: '#7A4A00',
    soft: '#FEF1D6',
  },
  admin: {
    gradient: ['#0A3A9B', '#1570DB'],
    onGradient: colors.white,
    strong: '#0A3A9B',
    soft: '#E4EEFD',
  },
  neutral: {
    gradient: ['#374151', '#5B6577'],
    onGradient: colors.white,
    strong: colors.secondary,
    soft: colors.sunken,
  },
};

export const palettes = { door: tones.free, admin: tones.admin };
