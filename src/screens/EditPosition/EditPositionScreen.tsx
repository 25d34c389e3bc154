import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RecordLoader } from '../../components/RecordLoader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { usePalette } from '../../theme';
import type { GameRecord } from '../../types/record';
import { RecordEditor } from './RecordEditor';
import { SetupEditor } from './SetupEditor';
import { useStoredPhoto } from './useStoredPhoto';

export function EditPositionScreen({
  route,
}: ScreenProps<'EditPosition'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordLoader
      recordId={route.params.recordId}
      title={t('review.title.edit.fullBoard')}
    >
      {record =>
        record.type === 'game' ? (
          <SetupEditor record={record} />
        ) : (
          <PhotoLoader record={record} />
        )
      }
    </RecordLoader>
  );
}

function PhotoLoader({ record }: { record: GameRecord }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isLoading, photo } = useStoredPhoto(record.grid && record.photoUri);
  const title = t(
    `review.title.edit.${record.region ? 'corner' : 'fullBoard'}`,
  );
  if (isLoading) {
    return (
      <ScreenLayout header={<TitleBar title={title} />}>
        <ActivityIndicator
          size="large"
          color={palette.text}
          aria-label={t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      </ScreenLayout>
    );
  }
  return <RecordEditor record={record} photo={photo} title={title} />;
}
