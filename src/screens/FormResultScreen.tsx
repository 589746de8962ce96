import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Trash from 'lucide-react-native/icons/trash';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CadenceCard } from '@/components/formCheck/CadenceCard';
import { ClipPlayback } from '@/components/formCheck/ClipPlayback';
import { PrivacyNote } from '@/components/shared/PrivacyNote';
import { SymmetryCard } from '@/components/formCheck/SymmetryCard';
import { TipList } from '@/components/formCheck/TipList';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { showToast } from '@/hooks/showToast';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { deleteFormCheck } from '@/services/formCheck/deleteFormCheck';
import { type FormResult, readFormResult } from '@/services/formCheck/readFormResult';
import type { RootStackParamList } from '@/types/navigation';

export function FormResultScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'FormResult'>): ReactElement {
  const { formCheckId } = route.params;
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const result = useLocalQuery(['formResult', formCheckId], (services) =>
    readFormResult(services, formCheckId),
  );
  const deletion = useLocalMutation(deleteFormCheck);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate(formCheckId, {
      onSuccess: () => {
        showToast({ message: t('formCheck.result.deleted') });
        navigation.goBack();
      },
    });
  }

  const deleteButton = (
    <IconButton
      icon={Trash}
      label={t('formCheck.result.delete')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen header={<StackHeader title={t('formCheck.title')} action={deleteButton} />}>
      {result && <ResultCards result={result} />}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('formCheck.result.deleteTitle')}
        message={t('formCheck.result.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        isDestructive
      />
    </Screen>
  );
}

function ResultCards({ result }: { result: FormResult }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formCheck, clipUri } = result;
  return (
    <>
      <AppText variant="label" align="center">
        {formatDate(formCheck.date, 'dayMonthYear')} ·{' '}
        {t('formCheck.result.stepCount', { count: formCheck.stepCount })}
      </AppText>
      {clipUri === null ? (
        <Banner icon={VideoOff} message={t('formCheck.result.clipMissing')} />
      ) : (
        <ClipPlayback uri={clipUri} />
      )}
      <CadenceCard {...result} />
      <SymmetryCard measurement={formCheck} />
      <TipList tips={formCheck.tips} />
      <PrivacyNote text={t('formCheck.privacy')} />
    </>
  );
}
