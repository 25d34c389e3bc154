import Languages from 'lucide-react-native/icons/languages';
import Shield from 'lucide-react-native/icons/shield';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_VERSION } from '../../appVersion';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { DeferredContent } from '../../components/DeferredContent';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowCard } from '../../components/RowGroup';
import { RowSection } from '../../components/RowSection';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import { space } from '../../theme';
import { CreditEntry } from './CreditEntry';
import { EXIF_READER, TRAINING_DATASETS } from './credits';

const NOTES = [
  { id: 'privacy', icon: Shield },
  { id: 'translations', icon: Languages },
  { id: 'typeface', icon: Type },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<TitleBar title={t('settings.about.title')} />}>
      <DeferredContent>
        <ScrollContent>
          <View style={styles.brand}>
            <AppLogo size={72} />
            <AppText variant="display" style={styles.name}>
              {t('common.appName')}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('settings.about.version', { version: APP_VERSION })}
            </AppText>
          </View>
          <RowCard>
            {NOTES.map(({ id, icon }) => (
              <View key={id} style={styles.note}>
                <ListRow
                  leading={<IconTile icon={icon} />}
                  title={t(`settings.about.${id}.title`)}
                  subtitle={t(`settings.about.${id}.text`)}
                />
              </View>
            ))}
          </RowCard>
          <RowSection title={t('settings.about.training.title')}>
            <AppText variant="secondary" style={styles.introduction}>
              {t('settings.about.training.text')}
            </AppText>
            {TRAINING_DATASETS.map(dataset => (
              <CreditEntry key={dataset.id} credit={dataset} />
            ))}
          </RowSection>
          <RowSection title={t('settings.about.software')}>
            <CreditEntry credit={EXIF_READER} />
          </RowSection>
        </ScrollContent>
      </DeferredContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: space.md },
  name: { marginTop: space.md },
  note: { paddingVertical: space.xs },
  introduction: { paddingVertical: space.md },
});
