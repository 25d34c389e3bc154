import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../appVersion';
import { ListRow, rowStyles } from '../../components/ListRow';
import { RowSection } from '../../components/RowSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ToggleRow } from '../../components/ToggleRow';
import { APPEARANCES } from '../../types/settings';
import { LanguageRow } from './LanguageRow';
import { useSetting } from './useSetting';

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appearance = useSetting('appearance');
  const analyticsOptOut = useSetting('analyticsOptOut');
  return (
    <RowSection title={t('settings.section.app')}>
      <ListRow
        title={t('settings.theme.label')}
        trailing={
          <SegmentedControl
            label={t('settings.theme.label')}
            options={APPEARANCES.map(value => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            style={rowStyles.picker}
            {...appearance}
          />
        }
      />
      <LanguageRow />
      <ToggleRow
        icon={Shield}
        title={t('settings.analytics.label')}
        subtitle={t('settings.analytics.note')}
        {...analyticsOptOut}
      />
      <ListRow
        icon={Info}
        title={t('settings.about.title')}
        subtitle={t('settings.about.version', { version: APP_VERSION })}
        onPress={() => navigation.navigate('About')}
      />
    </RowSection>
  );
}
