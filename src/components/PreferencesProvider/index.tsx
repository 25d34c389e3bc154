import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { createTranslator, resolveLanguage } from '../../i18n';
import { useServices, useSettingsStore } from '../../store';
import { AppearanceContext } from '../../theme';

/** Applies the language and theme settings, which follow the phone by default. */
export function PreferencesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { localization } = useServices();
  const languageSetting = useSettingsStore(state => state.settings.language);
  const appearance = useSettingsStore(state => state.settings.appearance);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = resolveLanguage(
    languageSetting,
    localization.getLanguageTags(),
  );
  const [translator] = useState(() => createTranslator(language));

  useEffect(() => {
    if (translator.language !== language) {
      translator.changeLanguage(language);
    }
  }, [translator, language]);

  return (
    <I18nextProvider i18n={translator}>
      <AppearanceContext
        value={appearance === 'system' ? systemAppearance : appearance}
      >
        {children}
      </AppearanceContext>
    </I18nextProvider>
  );
}
