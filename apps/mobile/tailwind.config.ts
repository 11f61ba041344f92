import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { colorVariable, palettes, radius, spacing } from './src/theme/tokens';

const inPixels = (values: Record<string, number>): Record<string, string> =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewind],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map(name => [name, `var(${colorVariable(name)})`])),
    },
    extend: { borderRadius: inPixels(radius), spacing: inPixels(spacing) },
  },
} satisfies Config;
