import { getLocales } from 'react-native-localize';
import type { Localization } from '../device';

export const localization: Localization = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
