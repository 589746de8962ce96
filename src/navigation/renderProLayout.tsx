import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { useIsPro } from '@/hooks/useIsPro';

function ProGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsPro()) return children;
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon={LockKeyhole}
        title={t('app.locked.title')}
        message={t('app.locked.message')}
        action={{ label: t('app.locked.action'), onPress: () => navigation.navigate('Paywall') }}
      />
    </Screen>
  );
}

/** The `layout` of a Pro screen. It hides the screen when Pro ends while the screen is open. */
export function renderProLayout({ children }: { children: ReactElement }): ReactElement {
  return <ProGuard>{children}</ProGuard>;
}
