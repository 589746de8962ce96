import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/shared/AppText';

interface FaceTextProps extends ComponentProps<typeof AppText> {
  fontSize: number;
  lineHeightRatio?: number;
}

/** The face has a fixed size, so its text ignores the phone's text size. */
export function FaceText({
  fontSize,
  lineHeightRatio = 1.3,
  style,
  ...textProps
}: FaceTextProps): ReactElement {
  return (
    <AppText
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * lineHeightRatio }, style]}
      {...textProps}
    />
  );
}
