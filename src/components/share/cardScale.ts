import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

const UNITLESS_PROPERTIES = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity']);

/** Layout points per design unit. `ExportFrame` provides it. */
export const CardScaleContext = createContext(1);

/** Converts the lengths of `style` from design units to layout points. */
export function useScaledStyle<Style extends TextStyle>(style: Style): Style {
  const scale = useContext(CardScaleContext);
  const entries = Object.entries(style).map(([property, value]) => [
    property,
    typeof value === 'number' && !UNITLESS_PROPERTIES.has(property) ? value * scale : value,
  ]);
  return Object.fromEntries(entries) as Style;
}
