import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../shared/TextField';
import { SignInStep } from './SignInStep';
import { useSignInErrorMessage } from './useSignInErrorMessage';
import { parseEmail, SIGN_IN_CODE_LENGTH, type EmailError } from '@/domain/account/credentials';
import { useAppServices } from '@/hooks/useAppServices';
import { useRequestEmailCode, type SentCode } from '@/hooks/useEmailSignIn';

interface EmailStepProps {
  lastSentCode: SentCode | null;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({ lastSentCode, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const [text, setText] = useState(lastSentCode?.email ?? '');
  const [inputError, setInputError] = useState<EmailError | null>(null);
  const request = useRequestEmailCode();
  const requestError = useSignInErrorMessage(request.error);

  function handleChange(nextText: string): void {
    setText(nextText);
    setInputError(null);
    if (request.isError) request.reset();
  }

  function handleSubmit(): void {
    const parsed = parseEmail(text);
    setInputError(parsed.error ?? null);
    if (parsed.error || request.isPending) return;
    // Within the resend delay the server refuses a second code, and the first still works.
    if (lastSentCode?.email === parsed.value && clock.now() < lastSentCode.resendAt) {
      onCodeSent(lastSentCode);
    } else {
      request.mutate(parsed.value, { onSuccess: (sentCode) => onCodeSent(sentCode) });
    }
  }

  return (
    <SignInStep
      title={t('welcome.email.title')}
      text={t('welcome.email.body', { digitCount: SIGN_IN_CODE_LENGTH })}
      submitLabel={t('welcome.email.submit')}
      isSubmitting={request.isPending}
      onSubmit={handleSubmit}
    >
      <TextField
        label={t('welcome.email.label')}
        placeholder={t('welcome.email.placeholder')}
        value={text}
        error={inputError ? t(`welcome.errors.${inputError}`) : requestError}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
    </SignInStep>
  );
}
