import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { useSignInErrorMessage } from './useSignInErrorMessage';
import { useAppleSignIn } from '@/hooks/useAppleSignIn';
import type { AppleSignInService } from '@/types/appleSignIn';

export function AppleSignInAction({ service }: { service: AppleSignInService }): ReactElement {
  const { t } = useTranslation();
  const signIn = useAppleSignIn(service);
  const errorMessage = useSignInErrorMessage(signIn.error, 'appleFailed');
  const handlePress = (): void => signIn.mutate();

  // Apple's button has no busy state.
  if (signIn.isPending) {
    return (
      <Button label={t('welcome.signingIn')} variant="secondary" isLoading onPress={handlePress} />
    );
  }
  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <service.Button onPress={handlePress} />
    </>
  );
}
