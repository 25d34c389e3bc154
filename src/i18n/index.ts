// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from '../locales/en';
import { ja } from '../locales/ja';
import { ko } from '../locales/ko';
import { zh } from '../locales/zh';
import { LANGUAGES, type Language, type Settings } from '../types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Applies the override, or picks the phone's most preferred supported language. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageTags: string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  const languages = deviceLanguageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return languages[0] ?? 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      ja: { translation: ja },
      ko: { translation: ko },
      zh: { translation: zh },
    },
    // Text components render strings literally, so HTML escaping would show.
    interpolation: { escapeValue: false },
  });
  return translator;
}
