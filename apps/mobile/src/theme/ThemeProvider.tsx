import { vars } from 'nativewind';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';
import { useSetting } from '../store/settings';
import { colorVariable, palettes, type Palette, type Scheme } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

const variablesOf = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, value]) => [colorVariable(name), value])));

const variables = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

const ThemeContext = createContext(themes.light);

/** Raw values, for what a class name cannot reach: SVG, animated styles and native props. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Gives colour classes their values. A modal needs its own, since a browser draws it outside the app's root. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={variables[useTheme().scheme]}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const chosen = useSetting('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    // Pickers, the keyboard and Android's navigation bar follow this. A browser has no such setting.
    if (Platform.OS !== 'web') Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);

  return (
    <ThemeContext value={themes[chosen === 'system' ? system : chosen]}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
