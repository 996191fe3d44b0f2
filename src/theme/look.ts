import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Palette, type Scheme } from "./palette";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => useContext(SchemeContext);
export const useColors = (): Palette => palettes[useScheme()];

/** Makes a hook that gives a file's styles in the current theme. Each theme's sheet is built once. */
export function stylesFor<Sheet extends StyleSheet.NamedStyles<Sheet>>(describe: (colors: Palette) => Sheet) {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetOf = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  return function useSheet(): Sheet {
    return sheetOf(useScheme());
  };
}
