import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { badgeAppearances } from '@/components/readiness/badgeAppearance';
import { colors, radii, spacing } from '@/constants/theme';
import type { BadgeState } from '@/domain/readiness/badgeState';
import type { WatchSnapshot } from '@/domain/watch/types';
import { useTextContext } from '@/hooks/useTextContext';

import { FaceText } from './FaceText';

interface FaceHeaderProps {
  snapshot: WatchSnapshot;
  scale: number;
}

export function FaceHeader({ snapshot, scale }: FaceHeaderProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { date, daysToRace, readiness } = snapshot;
  return (
    <View style={{ gap: 5 * scale }}>
      <View style={styles.row}>
        <FaceText variant="mono" color={colors.muted} fontSize={10 * scale} style={styles.flexible}>
          {formatter.toUpperCase(formatter.formatDate(date, 'weekdayDay'))}
        </FaceText>
        {daysToRace !== null && (
          <>
            <Flag color={colors.muted} size={10 * scale} />
            <FaceText
              variant="mono"
              color={colors.muted}
              fontSize={10 * scale}
              aria-label={t('today.header.daysToGo', { count: daysToRace })}
            >
              {t('watch.face.daysToRace', { dayCount: daysToRace })}
            </FaceText>
          </>
        )}
      </View>
      {readiness && <ReadinessLine readiness={readiness} scale={scale} />}
    </View>
  );
}

interface ReadinessLineProps {
  readiness: BadgeState['kind'];
  scale: number;
}

function ReadinessLine({ readiness, scale }: ReadinessLineProps): ReactElement {
  const { t } = useTextContext();
  const { icon: Icon, tint = colors.secondary } = badgeAppearances[readiness];
  return (
    <View style={styles.row}>
      <View style={[styles.ring, { borderColor: tint, padding: 2 * scale }]}>
        <Icon color={tint} size={9 * scale} strokeWidth={3} />
      </View>
      <FaceText
        variant="strong"
        color={tint}
        fontSize={11.5 * scale}
        lineHeightRatio={1.15}
        style={styles.flexible}
      >
        {t(`readiness.titles.${readiness}`)}
      </FaceText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
  ring: { borderWidth: 1.5, borderRadius: radii.full, marginRight: spacing.xxs },
});
