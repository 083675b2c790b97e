import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { DARK, LIGHT, type Palette } from "../helper/tokens";

const PaletteContext = createContext(DARK);

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  return <PaletteContext value={useColorScheme() === "light" ? LIGHT : DARK}>{children}</PaletteContext>;
}

export const usePalette = (): Palette => use(PaletteContext);

/** Builds a file's styles once for each palette, and returns the hook that picks between them. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const dark = StyleSheet.create(build(DARK));
  const light = StyleSheet.create(build(LIGHT));
  return function useStyles() {
    return usePalette() === DARK ? dark : light;
  };
}

const navigationTheme = (base: Theme, { page }: Palette): Theme => ({
  ...base,
  colors: { ...base.colors, background: page },
});
const DARK_NAVIGATION = navigationTheme(DarkTheme, DARK);
const LIGHT_NAVIGATION = navigationTheme(DefaultTheme, LIGHT);

export const useNavigationTheme = (): Theme => (usePalette() === DARK ? DARK_NAVIGATION : LIGHT_NAVIGATION);
