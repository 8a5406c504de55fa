import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// `initReactI18next` registers the instance globally, so the external display's root needs no provider.
void createInstance()
  .use(initReactI18next)
  .init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en: { ...en } },
    initAsync: false,
    // React renders strings as text.
    interpolation: { escapeValue: false },
  });
