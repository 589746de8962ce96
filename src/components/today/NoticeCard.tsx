import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Link2 from 'lucide-react-native/icons/link-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { IllnessNotice, SoreNotice } from './HealthNotices';
import { Banner } from '@/components/shared/Banner';
import type { Notice } from '@/domain/today/types';
import { useDismissNotice } from '@/hooks/useDismissedNotices';
import { usePlanAction } from '@/hooks/usePlanAction';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';
import { describeAmount, describePrescription } from '@/i18n/describeSession';

interface NoticeProps<Kind extends Notice['kind']> {
  notice: Extract<Notice, { kind: Kind }>;
}

export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  switch (notice.kind) {
    case 'sore':
      return <SoreNotice sore={notice.sore} />;
    case 'illness':
      return <IllnessNotice />;
    case 'link':
      return <LinkNotice notice={notice} />;
    case 'gap':
      return <GapNotice notice={notice} />;
    case 'missed':
      return <MissedNotice notice={notice} />;
    case 'missedWeekday':
      return <MissedWeekdayNotice notice={notice} />;
    case 'shortLongRun':
      return <ShortLongRunNotice notice={notice} />;
  }
}

function LinkNotice({ notice }: NoticeProps<'link'>): ReactElement {
  const dismissNotice = useDismissNotice();
  const text = useTextContext();
  const { t, formatter } = text;
  const { apply } = usePlanAction();
  const today = useToday();
  const { run, session } = notice.suggestion;
  const dayKey = run.date === session.date ? 'sameDay' : 'otherDay';
  return (
    <Banner
      icon={Link2}
      message={t(`today.notices.link.${dayKey}${run.date === today ? 'Today' : ''}`, {
        amount:
          run.distanceKm > 0
            ? formatter.formatDistance(run.distanceKm)
            : formatter.formatDuration(run.durationSec),
        runDay: formatter.formatDate(run.date, 'longWeekday'),
        session: describePrescription(session, text),
        sessionDay: formatter.formatDate(session.date, 'longWeekday'),
      })}
      action={{
        label: t('today.notices.link.confirm'),
        onPress: () => apply({ kind: 'linkRun', date: session.date, runId: run.id }),
      }}
      onDismiss={() => dismissNotice(notice.id)}
    />
  );
}

function GapNotice({ notice }: NoticeProps<'gap'>): ReactElement {
  const dismissNotice = useDismissNotice();
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  const { dayCount, resumeWeekKm } = notice.gap;
  return (
    <Banner
      tone="success"
      icon={Sunrise}
      title={t('today.notices.gap.title')}
      message={t('today.notices.gap.message', {
        dayCount,
        distance: formatter.formatDistance(resumeWeekKm, 0),
      })}
      action={{
        label: t('today.notices.gap.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
      }}
      onDismiss={() => dismissNotice(notice.id)}
    />
  );
}

function MissedNotice({ notice }: NoticeProps<'missed'>): ReactElement {
  const dismissNotice = useDismissNotice();
  const text = useTextContext();
  const { t, formatter } = text;
  const navigation = useNavigation();
  const { missedSession, changedSession } = notice;
  const day = formatter.formatDate(missedSession.date, 'longWeekday');
  const content = changedSession
    ? {
        message: t('today.notices.missed.changed', {
          day,
          changedDay: formatter.formatDate(changedSession.date, 'longWeekday'),
          amount: describeAmount(changedSession, text),
        }),
        action: {
          label: t('today.card.seeChanges'),
          onPress: () => navigation.navigate('PlanChanges'),
        },
      }
    : {
        message: t('today.notices.missed.unchanged', { day }),
        action: {
          label: t('today.notices.missed.addRun'),
          onPress: () => navigation.navigate('RunForm', { sessionDate: missedSession.date }),
        },
      };
  return <Banner icon={ShieldCheck} {...content} onDismiss={() => dismissNotice(notice.id)} />;
}

function MissedWeekdayNotice({ notice }: NoticeProps<'missedWeekday'>): ReactElement {
  const dismissNotice = useDismissNotice();
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  return (
    <Banner
      icon={CalendarSync}
      title={t('today.notices.missedWeekday.title')}
      message={t('today.notices.missedWeekday.message', {
        weekday: formatter.formatWeekday(notice.weekday, 'wide'),
      })}
      action={{
        label: t('today.notices.missedWeekday.action'),
        onPress: () => navigation.navigate('RaceSetup', { mode: 'edit' }),
      }}
      onDismiss={() => dismissNotice(notice.id)}
    />
  );
}

function ShortLongRunNotice({ notice }: NoticeProps<'shortLongRun'>): ReactElement {
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      title={t('today.notices.shortLongRun.title')}
      message={t('today.notices.shortLongRun.message', {
        distance: formatter.formatDistance(notice.longestRunKm),
      })}
      action={{
        label: t('today.notices.shortLongRun.action'),
        onPress: () => navigation.navigate('RaceSetup', { mode: 'edit' }),
      }}
    />
  );
}
