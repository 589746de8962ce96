import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CadenceTrendCard } from '@/components/formCheck/CadenceTrendCard';
import { CameraDenied } from '@/components/formCheck/CameraDenied';
import { FormCheckList } from '@/components/formCheck/FormCheckList';
import { PrivacyNote } from '@/components/shared/PrivacyNote';
import { SetupGuide } from '@/components/formCheck/SetupGuide';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { usePermission } from '@/hooks/usePermission';
import { useLocalMutation } from '@/hooks/useLocalMutation';

export function FormCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDenied = usePermission('camera') === 'denied';
  const permissionRequest = useLocalMutation(({ camera }) => camera.requestPermission());

  function openCamera(): void {
    permissionRequest.mutate(undefined, {
      onSuccess: (permission) => {
        if (permission === 'granted') navigation.navigate('FormCapture');
      },
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('formCheck.title')} />}
      footer={
        !isDenied && <Button icon={Video} label={t('formCheck.guide.open')} onPress={openCamera} />
      }
    >
      {isDenied && <CameraDenied />}
      <CadenceTrendCard />
      <FormCheckList />
      {!isDenied && <SetupGuide />}
      <PrivacyNote text={t('formCheck.privacy')} />
    </Screen>
  );
}
