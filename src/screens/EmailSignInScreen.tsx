import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/welcome/CodeStep';
import { EmailStep } from '@/components/welcome/EmailStep';
import type { SentCode } from '@/hooks/useEmailSignIn';

export function EmailSignInScreen(): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  usePreventRemove(isEnteringCode, () => setIsEnteringCode(false));

  function handleCodeSent(nextSentCode: SentCode): void {
    setSentCode(nextSentCode);
    setIsEnteringCode(true);
  }

  return isEnteringCode && sentCode ? (
    <CodeStep sentCode={sentCode} onCodeSent={handleCodeSent} />
  ) : (
    <EmailStep lastSentCode={sentCode} onCodeSent={handleCodeSent} />
  );
}
