import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { RowSection } from '../../components/RowSection';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import { AppSection } from './AppSection';
import { CloudRow } from './CloudRow';
import { DefaultsSection } from './DefaultsSection';
import { StoreRow } from './StoreRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<TitleBar title={t('settings.title')} />}>
      <DeferredContent>
        <ScrollContent>
          <DefaultsSection />
          <RowSection title={t('settings.section.unlocks')}>
            <StoreRow />
            <CloudRow />
          </RowSection>
          <AppSection />
        </ScrollContent>
      </DeferredContent>
    </ScreenLayout>
  );
}
