// Each weight is imported by path, because the package index would bundle the whole family.
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';

export const fontAssets = {
  JetBrainsMono_500Medium,
  Sora_400Regular,
  Sora_500Medium,
  Sora_600SemiBold,
  Sora_700Bold,
};

/** One family per weight: Android falls back to the system font if `fontWeight` is also set. */
export const fontFamilies = {
  regular: 'Sora_400Regular',
  medium: 'Sora_500Medium',
  semiBold: 'Sora_600SemiBold',
  bold: 'Sora_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const satisfies Record<string, keyof typeof fontAssets>;
