import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/Button';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Names the other language in that language, for a runner who cannot read the current one. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => (state.language === 'en' ? 'tr' : 'en'));
  return (
    <Button
      label={t(`settings.preferences.languageNames.${language}`)}
      icon={Languages}
      variant="secondary"
      size="small"
      onPress={() => usePreferencesStore.setState({ language })}
    />
  );
}
