import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { TextLink } from '@/components/shared/TextLink';
import { listFormChecks } from '@/db/formCheckQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

export function FormCheckList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatNumber, formatPercent } = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // One extra row indicates whether there is another page.
  const checks = useLocalQuery(['formChecks', rowCount], ({ db }) =>
    listFormChecks(db, rowCount + 1),
  );
  if (checks.length === 0) return null;

  return (
    <ListSection title={t('formCheck.history.title')}>
      {checks.slice(0, rowCount).map(({ id, date, cadence, symmetryPct, symmetryMarginPct }) => (
        <ListRow
          key={id}
          icon={CirclePlay}
          title={`${cadence} ${t('formCheck.cadenceUnit')}`}
          value={formatDate(date, 'dayMonthYear')}
          subtitle={t('formCheck.history.symmetry', {
            value: formatPercent(symmetryPct),
            margin: formatNumber(symmetryMarginPct, 0),
          })}
          onPress={() => navigation.navigate('FormResult', { formCheckId: id })}
        />
      ))}
      {checks.length > rowCount && (
        <TextLink
          label={t('formCheck.history.showMore')}
          align="center"
          isSmall
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
