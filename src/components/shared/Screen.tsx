import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { CornerGlow } from './CornerGlow';
import { FOOTER_FADE_HEIGHT, FooterFade } from './FooterFade';
import { type RefreshProps, useBottomInset, useScreenListProps } from './useScreenListProps';

interface ScreenProps extends PropsWithChildren, RefreshProps {
  header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a list; give that list `useScreenListProps()`. */
  isScrollable?: boolean;
  tint?: string;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  tint,
  contentStyle,
  scrollRef,
  ...refreshProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { contentContainerStyle, ...scrollProps } = useScreenListProps(refreshProps);
  const hasFooter = Boolean(footer);

  return (
    // The keyboard covers the bottom inset, so the offset removes the footer's padding for it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasFooter ? -bottomInset : 0}
      style={styles.screen}
    >
      {tint !== undefined && <CornerGlow color={tint} corner="left" />}
      <View style={{ paddingTop: Math.max(insets.top, spacing.sm) }}>{header}</View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={[
            contentContainerStyle,
            styles.content,
            hasFooter && styles.contentAboveFooter,
            contentStyle,
          ]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {hasFooter && (
        <View
          style={[
            styles.footer,
            !isScrollable && styles.footerBelowFixedContent,
            { paddingBottom: bottomInset + spacing.md },
          ]}
        >
          {isScrollable && <FooterFade />}
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md },
  contentAboveFooter: { paddingBottom: FOOTER_FADE_HEIGHT },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  footerBelowFixedContent: { paddingTop: spacing.md },
});
