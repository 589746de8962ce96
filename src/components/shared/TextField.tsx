import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { colors, spacing } from '@/constants/theme';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldLabel } from './FieldLabel';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { fieldStyles } from './fieldStyles';
import { useSheetKeyboardTarget } from './useSheetKeyboardTarget';

interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldMessageProps {
  label: string;
  suffix?: string;
  ref?: Ref<TextInput>;
  containerStyle?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  suffix,
  hint,
  error,
  containerStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { setTarget, clearTarget } = useSheetKeyboardTarget();

  return (
    <View style={[fieldStyles.field, containerStyle]}>
      <FieldLabel>{label}</FieldLabel>
      <View
        style={[
          fieldStyles.box,
          isFocused && !error && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            setTarget(event);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            clearTarget(event);
            onBlur?.(event);
          }}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="bodySmall" color={colors.muted}>
            {suffix}
          </AppText>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 17,
    // The surrounding box draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
