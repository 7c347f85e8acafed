export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  huge: 48,
};

export const radii = {
  timeline: 12,
  button: 16,
  card: 20,
  banner: 28,
  pill: 999,
};

export const shadows = {
  card: '0 4px 12px rgba(17, 24, 39, 0.06)',
  raised: '0 12px 32px rgba(17, 24, 39, 0.24)',
};

export const fonts = {
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const typeScale = {
  status: { size: 148, weight: 'extraBold', leading: 1.28, tracking: -0.03 },
  display: { size: 56, weight: 'extraBold', leading: 1.2, tracking: -0.02 },
  title: { size: 40, weight: 'extraBold', leading: 1.2, tracking: -0.015 },
  card: { size: 30, weight: 'extraBold', leading: 1.25 },
  heading: { size: 24, weight: 'extraBold', leading: 1.25 },
  button: { size: 22, weight: 'extraBold', leading: 1.25 },
  body: { size: 20, weight: 'semiBold', leading: 1.35 },
  label: { size: 18, weight: 'semiBold', leading: 1.35 },
  small: { size: 16, weight: 'semiBold', leading: 1.35 },
};

export const MIN_TARGET = 64;

const DRAWN_FOR = { width: 1280, height: 800 };
const LARGE_TEXT = 1.5;

/** Turns sizes drawn for 1280×800 into sizes for this window and text setting. */
export const metricsFor = ({ width, height, largeText }) => {
  const fit = Math.min(width / DRAWN_FOR.width, height / DRAWN_FOR.height);
  const unit = Math.min(Math.max(fit, 0.75), 1.5);
  const px = size => Math.round(size * unit);

  return {
    largeText,
    compact: unit < 0.9,
    px,
    target: size => Math.max(px(size), MIN_TARGET),
    font: size =>
      Math.max(px(size), typeScale.small.size) * (largeText ? LARGE_TEXT : 1),
  };
};
