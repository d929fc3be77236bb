import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// With inline resources and initAsync off, initialization completes synchronously.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing is rendered as HTML.
  interpolation: { escapeValue: false },
});

// The built-in formatter caches by all of a call's values, so most calls would construct an Intl.NumberFormat.
const numberFormat = new Intl.NumberFormat(i18n.language);
i18n.services.formatter?.add('number', (value: number) =>
  numberFormat.format(value),
);
