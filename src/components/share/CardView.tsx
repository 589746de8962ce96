import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useScaledStyle } from './cardScale';

interface CardViewProps extends PropsWithChildren {
  /** Lengths are in design units. */
  style: StyleProp<ViewStyle>;
}

export function CardView({ style, children }: CardViewProps): ReactElement {
  return <View style={useScaledStyle(StyleSheet.flatten([style]))}>{children}</View>;
}
