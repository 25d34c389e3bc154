import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { PressTarget } from '../../components/PressTarget';
import { RowGroup } from '../../components/RowGroup';
import { usePalette } from '../../theme';
import { LANGUAGES, type Language, type Settings } from '../../types/settings';
import { useSetting } from './useSetting';

const OPTIONS = ['system', ...LANGUAGES] as const;

/** Each in its own language, so that a user can always find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { value, onChange } = useSetting('language');
  const [isChoosing, setIsChoosing] = useState(false);
  const title = t('settings.language.label');

  function getOptionName(option: Settings['language']): string {
    return option === 'system'
      ? t('settings.language.system')
      : LANGUAGE_NAMES[option];
  }

  function selectOption(option: Settings['language']): void {
    setIsChoosing(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        subtitle={getOptionName(value)}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={title}
        onClose={() => setIsChoosing(false)}
      >
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {OPTIONS.map(option => (
              <PressTarget
                key={option}
                role="radio"
                label={getOptionName(option)}
                aria-checked={option === value}
                onPress={() => selectOption(option)}
              >
                <ListRow
                  title={getOptionName(option)}
                  trailing={
                    option === value && <Check size={22} color={palette.text} />
                  }
                />
              </PressTarget>
            ))}
          </RowGroup>
        </View>
      </BottomSheet>
    </>
  );
}
