import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { describeRunCard } from '@/components/share/describeRunCard';
import { ShareComposer } from '@/components/share/ShareComposer';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useTextContext } from '@/hooks/useTextContext';
import { readSharedRun } from '@/services/share/readSharedRun';
import type { RootStackParamList } from '@/types/navigation';

export function ShareCardScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'ShareCard'>): ReactElement {
  const { runId } = route.params;
  const text = useTextContext();
  const { t } = text;
  const sharedRun = useLocalQuery(['sharedRun', runId], (services) =>
    readSharedRun(services, runId),
  );
  if (sharedRun) return <ShareComposer content={describeRunCard(sharedRun, text)} />;

  return (
    <Screen header={<StackHeader title={t('share.title')} />}>
      <EmptyState
        icon={ImageOff}
        title={t('share.missing.title')}
        message={t('share.missing.message')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
