import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { IconNote } from '@/components/session/IconNote';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { colors } from '@/constants/theme';
import { useIsRaceHidden } from '@/hooks/useIsRaceHidden';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useRace } from '@/hooks/useRace';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';
import { describeRace } from '@/i18n/describeSession';

const FEATURES = [
  { key: 'plan', icon: CalendarDays },
  { key: 'reshape', icon: ShieldCheck },
  { key: 'readiness', icon: HeartPulse },
] as const;

export function UpsellCard(): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const navigation = useNavigation();
  const today = useToday();
  const race = useRace();
  const isLapsed = useIsRaceHidden();
  const upcomingRace = race && race.date >= today ? race : null;
  const planState = isLapsed ? 'lapsed' : 'ready';
  // A short screen gets less of the pitch, so that the button is in view without scrolling.
  const isShort = useIsShortScreen();
  const features = isShort ? FEATURES.slice(0, 1) : FEATURES;

  return (
    <Card tint={colors.accent} hasGlow={false}>
      {!isShort && <Chip label={t('today.upsell.chip')} color={colors.accent} />}
      <AppText variant={isShort ? 'heading' : 'subtitle'} role="heading">
        {t(upcomingRace ? `today.upsell.${planState}Title` : 'today.upsell.title')}
      </AppText>
      {upcomingRace ? (
        <AppText>
          {t(`today.upsell.${planState}Message`, {
            race: describeRace(upcomingRace, text),
            date: formatter.formatDate(upcomingRace.date, 'dayLongMonth'),
          })}
        </AppText>
      ) : (
        features.map(({ key, icon }) => (
          <IconNote
            key={key}
            icon={icon}
            color={colors.accent}
            message={t(`today.upsell.${key}`)}
          />
        ))
      )}
      <Button
        label={t(isLapsed ? 'today.upsell.renew' : 'today.upsell.action')}
        onPress={() => navigation.navigate('Paywall')}
      />
      {!upcomingRace && (
        <Button
          label={t('settings.race.set')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('RaceSetup', { mode: 'create' })}
        />
      )}
    </Card>
  );
}
