import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { RaceRow } from './RaceRow';
import { showToast } from '@/hooks/showToast';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useRace } from '@/hooks/useRace';
import { useToday } from '@/hooks/useToday';
import { deleteRace } from '@/services/plan/deleteRace';

export function RaceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const race = useRace();
  const deletion = useLocalMutation(deleteRace);
  const [isConfirming, setIsConfirming] = useState(false);
  const isUpcoming = race !== null && race.date >= today;

  function handleDelete(): void {
    setIsConfirming(false);
    deletion.mutate(undefined, {
      onSuccess: () => showToast({ message: t('settings.race.deleted') }),
    });
  }

  return (
    <>
      <ListSection title={t('settings.race.title')}>
        {race && <RaceRow race={race} isEditable={isUpcoming} />}
        {!isUpcoming && (
          <ListRow
            icon={Flag}
            title={t('settings.race.set')}
            subtitle={t('settings.race.setHint')}
            onPress={() => navigation.navigate('RaceSetup', { mode: 'create' })}
          />
        )}
        {race && (
          <ListRow
            icon={Trash}
            title={t('settings.race.delete')}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListSection>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.race.deleteTitle')}
        message={t('settings.race.deleteText')}
        confirmLabel={t('settings.race.delete')}
        isDestructive
        onConfirm={handleDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
