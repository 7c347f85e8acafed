export * from './metrics';
export * from './palette';
export { default as ThemeProvider, useTheme } from './ThemeProvider';
