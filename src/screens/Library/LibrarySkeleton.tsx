import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme';
import { THUMBNAIL_SIZE } from './RecordCard';

const PLACEHOLDER_COUNT = 4;

export function LibrarySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent
      role="progressbar"
      aria-label={t('common.loading')}
      scrollEnabled={false}
    >
      <SkeletonBlock style={styles.filter} />
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock style={styles.thumbnail} />
          <View style={styles.text}>
            <SkeletonBlock style={styles.title} />
            <SkeletonBlock style={styles.detail} />
          </View>
        </Card>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  filter: { height: MIN_TOUCH_SIZE, borderRadius: radius.button },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 10 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flex: 1, gap: space.sm },
  title: { width: '60%', height: 16 },
  detail: { width: '80%', height: 12 },
});
