import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '../shared/TextLink';
import { colors, spacing } from '@/constants/theme';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map((document) => (
        <TextLink
          key={document}
          label={t(`legal.${document}.title`)}
          color={colors.secondary}
          align="center"
          isSmall
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
