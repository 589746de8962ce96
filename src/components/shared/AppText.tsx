import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type TextVariant, typography } from '@/constants/typography';
import { useFormatter } from '@/hooks/useFormatter';
import { bindUnits } from '@/i18n/unitText';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
  isStruck?: boolean;
}

export const MAX_FONT_SCALE = 2;

// Large variants scale less, as in the platforms' own type scales, so that words do not break.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  hero: 1.15,
  display: 1.3,
  title: 1.4,
  subtitle: 1.6,
  figure: 1.7,
  chip: 1.5,
};

const PROSE_VARIANTS: TextVariant[] = ['body', 'bodySmall', 'caption', 'captionStrong'];

export function AppText({
  variant = 'body',
  color,
  align,
  isStruck = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const isProse = PROSE_VARIANTS.includes(variant);
  const content = isProse && typeof children === 'string' ? bindUnits(children) : children;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        color !== undefined && { color },
        align && { textAlign: align },
        isStruck && styles.struck,
        style,
      ]}
      {...textProps}
    >
      {variant === 'label' ? <UpperCaseText>{children}</UpperCaseText> : content}
    </Text>
  );
}

// `textTransform` ignores the app's language, and would turn the Turkish "i" into "I".
function UpperCaseText({ children }: { children: ReactNode }): ReactNode {
  const formatter = useFormatter();
  return Children.map(children, (child) =>
    typeof child === 'string' ? formatter.toUpperCase(child) : child,
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
