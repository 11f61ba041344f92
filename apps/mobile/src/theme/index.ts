export { fonts } from './fonts';
export { ThemeProvider, ThemeScope, useTheme, type Theme } from './ThemeProvider';
export * from './tokens';
