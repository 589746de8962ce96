import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { colors } from '@/constants/theme';
import type { SessionMatch } from '@/db/runSessionQueries';
import { useTextContext } from '@/hooks/useTextContext';
import { describePrescription, describeRace } from '@/i18n/describeSession';

export function MatchedSessionCard({ session, race }: SessionMatch): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const name = describeRace(race, text);
  return (
    <ListSection>
      <ListRow
        icon={CircleCheck}
        iconColor={colors.accent}
        title={t('runDetail.session.counts', { session: describePrescription(session, text) })}
        subtitle={
          session.weekNumber > 0
            ? t('runDetail.session.week', { name, week: session.weekNumber })
            : name
        }
        // Session Detail shows only the current plan. `pop` returns to it where it opened this run.
        onPress={
          race.isArchived
            ? undefined
            : () => navigation.navigate('SessionDetail', { date: session.date }, { pop: true })
        }
      />
    </ListSection>
  );
}
