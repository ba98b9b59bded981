import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import type { Appearance } from '@/store/preferences/preferenceStore';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS, variables: vars(LIGHT_COLORS) };
const DARK_THEME = { isDark: true, colors: DARK_COLORS, variables: vars(DARK_COLORS) };

const ThemeContext = createContext(LIGHT_THEME);

/** Provides resolved colors for the props that cannot read CSS variables, such as SVG's. */
export function useTheme() {
  return use(ThemeContext);
}

/** Defines the CSS variables behind the color classes, at the root and in each native sheet. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View style={useTheme().variables} {...props} />;
}

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Applies the choice to system UI, such as the keyboard.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope className="flex-1">
        <View className="flex-1 bg-background">{children}</View>
      </ThemeScope>
    </ThemeContext>
  );
}
