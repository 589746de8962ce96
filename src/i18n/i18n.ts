import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: 'en',
  initAsync: false,
  // React renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
