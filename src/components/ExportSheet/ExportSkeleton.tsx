import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { SkeletonBlock } from '../SkeletonBlock';
import { ExportProgress } from './ExportProgress';
import { EXPORT_TARGETS } from './useExportActions';

/** As high as the options that replace it, so that the sheet does not jump. */
export function ExportSkeleton({
  loadedFraction,
}: {
  loadedFraction: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ExportProgress label={t('export.preparing')} fraction={loadedFraction} />
      {EXPORT_TARGETS.map(target => (
        <SkeletonBlock key={target} style={styles.row} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { height: 46, borderRadius: radius.button },
});
