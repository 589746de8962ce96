import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import MoveRight from 'lucide-react-native/icons/move-right';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListSection } from '@/components/shared/ListSection';
import { colors, spacing } from '@/constants/theme';
import type { FormTip } from '@/domain/form/types';
import { useFormatter } from '@/hooks/useFormatter';

const BADGES: Record<FormTip['key'], { icon: LucideIcon; color: string }> = {
  raiseCadence: { icon: Footprints, color: colors.warning },
  keepCadence: { icon: Check, color: colors.accent },
  reduceBounce: { icon: MoveRight, color: colors.warning },
  keepBounce: { icon: Check, color: colors.accent },
  unevenContact: { icon: Scale, color: colors.warning },
};

export function TipList({ tips }: { tips: FormTip[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  function describeTip(tip: FormTip): string {
    switch (tip.key) {
      case 'raiseCadence':
        return t('formCheck.tips.raiseCadence.message', tip);
      case 'keepCadence':
        return t('formCheck.tips.keepCadence.message', tip);
      case 'unevenContact':
        return t('formCheck.tips.unevenContact.message', {
          percent: formatPercent(tip.differencePct),
        });
      default:
        return t(`formCheck.tips.${tip.key}.message`, { percent: formatPercent(tip.bouncePct, 1) });
    }
  }

  return (
    <ListSection title={t('formCheck.result.tipsTitle')}>
      {tips.map((tip) => (
        <View key={tip.key} accessible style={styles.row}>
          <IconBadge {...BADGES[tip.key]} />
          <View style={styles.texts}>
            <AppText variant="strong">{t(`formCheck.tips.${tip.key}.title`)}</AppText>
            <AppText variant="bodySmall">{describeTip(tip)}</AppText>
          </View>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
