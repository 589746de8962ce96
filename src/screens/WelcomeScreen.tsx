import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BrandMark } from '@/components/shared/BrandMark';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { TrackArt } from '@/components/shared/TrackArt';
import { AppleSignInAction } from '@/components/welcome/AppleSignInAction';
import { LanguageSwitch } from '@/components/welcome/LanguageSwitch';
import { LegalLinks } from '@/components/welcome/LegalLinks';
import { SignedOutNotice } from '@/components/welcome/SignedOutNotice';
import { colors, spacing } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appleSignIn } = useAppServices();
  // On a short screen the art would push the sign-in buttons out of view.
  const hasArt = !useIsShortScreen();
  return (
    <Screen tint={hasArt ? undefined : colors.accent} contentStyle={styles.content}>
      <View style={styles.top}>
        <View style={styles.language}>
          <LanguageSwitch />
        </View>
        <SignedOutNotice />
      </View>
      <View style={styles.art}>{hasArt && <TrackArt />}</View>
      <View style={styles.pitch}>
        <BrandMark hasWordmark />
        <AppText variant="display" role="heading">
          {t('welcome.headline')}
        </AppText>
        <AppText>{t('welcome.subline')}</AppText>
      </View>
      <View style={styles.actions}>
        {appleSignIn && <AppleSignInAction service={appleSignIn} />}
        <Button
          label={t('welcome.continueWithEmail')}
          icon={Mail}
          variant={appleSignIn ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  top: { gap: spacing.md, paddingHorizontal: spacing.sm },
  language: { alignItems: 'flex-end' },
  art: { flexGrow: 1, marginHorizontal: -spacing.lg },
  pitch: { gap: spacing.md, paddingHorizontal: spacing.sm },
  actions: {
    gap: spacing.md,
    marginTop: spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
