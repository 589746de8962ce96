import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ListRow } from '@/components/shared/ListRow';
import { ListSection } from '@/components/shared/ListSection';
import { ToggleRow } from '@/components/shared/ToggleRow';
import type { Run } from '@/domain/runs/types';
import { useAppServices } from '@/hooks/useAppServices';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { setRunExcludedFromBests } from '@/services/runs/setRunExcludedFromBests';

interface RunActionsProps {
  run: Run;
  onDelete: () => void;
}

export function RunActions({ run, onDelete }: RunActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeName } = useAppServices().health;
  const [isConfirming, setIsConfirming] = useState(false);
  const exclusion = useLocalMutation((services, isExcluded: boolean) =>
    setRunExcludedFromBests(services, run.id, isExcluded),
  );

  return (
    <>
      <ListSection>
        {run.source === 'manual' && (
          <ListRow
            icon={Pencil}
            title={t('runDetail.edit')}
            onPress={() => navigation.navigate('RunForm', { runId: run.id })}
          />
        )}
        {run.bestEfforts.length > 0 && (
          <ToggleRow
            icon={EyeOff}
            title={t('runDetail.exclude.title')}
            subtitle={t('runDetail.exclude.subtitle')}
            value={run.isExcludedFromBests}
            onChange={exclusion.mutate}
          />
        )}
        <ListRow
          icon={Trash}
          title={t('runDetail.delete.action')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('runDetail.delete.title')}
        message={t(`runDetail.delete.${run.source}`, {
          store: t(`runs.health.stores.${storeName}`),
        })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
      />
    </>
  );
}
