import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { LiveText } from '../../components/LiveText';
import { brandColors, radius, space } from '../../theme';

/** Covers its parent with the photo that is being recognized. */
export function ReadingProgress({
  photoUri,
}: {
  photoUri: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.cover}>
      <Image
        source={{ uri: photoUri }}
        resizeMode="contain"
        aria-hidden
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <ActivityIndicator
            size="large"
            color={brandColors.accent}
            aria-label={t('common.loading')}
          />
          <LiveText
            isAnnouncedOnMount
            variant="bodyStrong"
            color="onNavy"
            align="center"
          >
            {t('capture.reading')}
          </LiveText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    backgroundColor: brandColors.photoBackground,
  },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.scrim,
  },
  panel: {
    maxWidth: '90%',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: brandColors.photoBackground,
  },
});
