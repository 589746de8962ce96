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
import { LanguageSwitch } from '@/components/welcome/LanguageSwitch';
import { LegalLinks } from '@/components/welcome/LegalLinks';
import { spacing } from '@/constants/theme';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.language}>
        <LanguageSwitch />
      </View>
      <View style={styles.art}>
        <TrackArt />
      </View>
      <View style={styles.pitch}>
        <BrandMark hasWordmark />
        <AppText variant="display" role="heading">
          {t('welcome.headline')}
        </AppText>
        <AppText>{t('welcome.subline')}</AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('welcome.continueWithEmail')}
          icon={Mail}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  language: { alignItems: 'flex-end' },
  art: { flexGrow: 1, marginHorizontal: -spacing.lg },
  pitch: { gap: spacing.md, paddingHorizontal: spacing.sm },
  actions: { gap: spacing.xs, marginTop: spacing.md, paddingHorizontal: spacing.sm },
});
