import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '../shared/TextField';
import { ResendCode } from './ResendCode';
import { SignInStep } from './SignInStep';
import { useSignInErrorMessage } from './useSignInErrorMessage';
import { fontFamilies } from '@/constants/fonts';
import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '@/domain/account/credentials';
import { SECONDS_PER_MINUTE } from '@/domain/calendar/localDate';
import { showToast } from '@/hooks/showToast';
import { useRequestEmailCode, useVerifyEmailCode, type SentCode } from '@/hooks/useEmailSignIn';

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
}

export function CodeStep({ sentCode, onCodeSent }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasWrongLength, setHasWrongLength] = useState(false);
  const verification = useVerifyEmailCode(sentCode.email);
  const resend = useRequestEmailCode();
  const requestError = useSignInErrorMessage(resend.error ?? verification.error);
  const codeLength = { digitCount: SIGN_IN_CODE_LENGTH };

  function clearErrors(): void {
    setHasWrongLength(false);
    if (verification.isError) verification.reset();
    if (resend.isError) resend.reset();
  }

  function submitCode(code: string): void {
    clearErrors();
    if (code.length !== SIGN_IN_CODE_LENGTH) setHasWrongLength(true);
    else if (!verification.isPending) verification.mutate(code);
  }

  function handleChange(nextText: string): void {
    setText(nextText);
    const code = extractCodeDigits(nextText);
    // Resubmitting the same digits would use one of the code's limited attempts.
    if (code === extractCodeDigits(text)) return;
    if (code.length >= SIGN_IN_CODE_LENGTH) submitCode(code);
    else clearErrors();
  }

  function handleResent(nextSentCode: SentCode): void {
    setText('');
    clearErrors();
    onCodeSent(nextSentCode);
    showToast({ message: t('welcome.code.resent'), tone: 'success' });
  }

  const handleSubmit = (): void => submitCode(extractCodeDigits(text));

  return (
    <SignInStep
      title={t('welcome.code.title')}
      text={t('welcome.code.body', {
        email: sentCode.email,
        minuteCount: Math.round(sentCode.lifetimeSec / SECONDS_PER_MINUTE),
      })}
      submitLabel={t('welcome.code.submit')}
      isSubmitting={verification.isPending}
      onSubmit={handleSubmit}
    >
      <TextField
        label={t('welcome.code.label', codeLength)}
        value={text}
        error={hasWrongLength ? t('welcome.errors.codeLength', codeLength) : requestError}
        placeholder={'•'.repeat(SIGN_IN_CODE_LENGTH)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        inputStyle={styles.code}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <ResendCode
        resendAt={sentCode.resendAt}
        isSending={resend.isPending}
        onResend={() => resend.mutate(sentCode.email, { onSuccess: handleResent })}
      />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.mono, fontSize: 30, letterSpacing: 10, textAlign: 'center' },
});
