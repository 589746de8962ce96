import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Leaf from 'lucide-react-native/icons/leaf';
import Medal from 'lucide-react-native/icons/medal';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { CardHero } from './CardHero';
import { IconNote } from '@/components/session/IconNote';
import { RunStats } from '@/components/session/RunStats';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { colors } from '@/constants/theme';
import type { Race } from '@/domain/plan/race';
import type { AfterRaceState, RecoveryAdvice, CombinedRunTotals } from '@/domain/today/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describeRace } from '@/i18n/describeSession';

export function AfterRace({ state, race }: { state: AfterRaceState; race: Race }): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const navigation = useNavigation();
  const { run, runId, isFinished, recovery } = state;
  return (
    <>
      <Card tint={run ? colors.accent : colors.secondary}>
        <CardHeader
          title={describeRace(race, text)}
          detail={formatter.formatDate(race.date, 'dayMonth')}
        />
        {run ? (
          <RaceResult race={race} run={run} isFinished={isFinished} />
        ) : (
          <NoResult race={race} />
        )}
        {runId !== null && (
          <Button
            label={t('today.afterRace.openRun')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('RunDetail', { runId })}
          />
        )}
      </Card>
      <RecoveryCard recovery={recovery} hasRun={run !== null} />
      <Button
        label={t('today.afterRace.nextRace')}
        onPress={() => navigation.navigate('RaceSetup', { mode: 'create' })}
      />
    </>
  );
}

interface RaceResultProps {
  race: Race;
  run: CombinedRunTotals;
  isFinished: boolean;
}

function RaceResult({ race, run, isFinished }: RaceResultProps): ReactElement {
  const { t, formatter } = useTextContext();
  const goalMarginSec = (race.goalTimeSec ?? 0) - run.durationSec;
  return (
    <>
      <CardHero icon={isFinished ? Medal : Flag} color={colors.accent} hasGlow={isFinished}>
        <AppText variant="heading" role="heading" color={colors.accent}>
          {t(isFinished ? 'today.afterRace.finished' : 'today.afterRace.ran')}
        </AppText>
        <HeroNumber value={formatter.formatElapsedTime(run.durationSec)} size="medium" />
      </CardHero>
      <RunStats run={run} firstStat="distance" />
      {isFinished && goalMarginSec > 0 && (
        <AppText>
          {t('today.afterRace.goalBeaten', { time: formatter.formatElapsedTime(goalMarginSec) })}
        </AppText>
      )}
    </>
  );
}

function NoResult({ race }: { race: Race }): ReactElement {
  const { t } = useTextContext();
  const navigation = useNavigation();
  return (
    <>
      <CardHero icon={Flag} color={colors.secondary}>
        <AppText variant="title" role="heading">
          {t('today.afterRace.noRunTitle')}
        </AppText>
      </CardHero>
      <AppText>{t('today.afterRace.noRunMessage')}</AppText>
      <Button
        label={t('today.afterRace.addResult')}
        icon={Plus}
        variant="secondary"
        onPress={() => navigation.navigate('RunForm', { sessionDate: race.date })}
      />
    </>
  );
}

interface RecoveryCardProps {
  recovery: RecoveryAdvice;
  hasRun: boolean;
}

function RecoveryCard({ recovery, hasRun }: RecoveryCardProps): ReactElement {
  const { t, formatter } = useTextContext();

  function describeRecovery(): { title: string; message: string } {
    if (recovery.stage === 'recovered') {
      return {
        title: t('today.afterRace.recoveredTitle'),
        message: t('today.afterRace.recovered'),
      };
    }
    const date = formatter.formatDate(recovery.easyEndDate, 'dayLongMonth');
    return {
      title: t(hasRun ? 'today.afterRace.recoveryTitle' : 'today.afterRace.recoveryIfRunTitle'),
      message:
        recovery.stage === 'rest'
          ? t('today.afterRace.recoveryRest', { count: recovery.remainingDayCount, date })
          : t('today.afterRace.recoveryEasy', { date }),
    };
  }

  return (
    <Card>
      <IconNote icon={Leaf} color={colors.info} {...describeRecovery()} />
    </Card>
  );
}
