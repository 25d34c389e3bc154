import Camera from 'lucide-react-native/icons/camera';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import { brandColors, radius } from '../../theme';
import type { CaptureMode, PhotoFile } from '../../types/position';

interface BoardNotFoundProps {
  photo: PhotoFile;
  mode: CaptureMode;
  onRetake(): void;
  onPlaceCorners(): void;
}

export function BoardNotFound({
  photo,
  mode,
  onRetake,
  onPlaceCorners,
}: BoardNotFoundProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<TitleBar title={t(`review.title.check.${mode}`)} />}
      footer={
        <ButtonRow>
          <Button
            icon={Camera}
            label={t('review.notFound.retake')}
            onPress={onRetake}
          />
          <Button
            variant="outline"
            icon={Scan}
            label={t('review.notFound.placeCorners')}
            onPress={onPlaceCorners}
          />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <View style={styles.frame}>
          <Image
            source={{ uri: photo.uri }}
            resizeMode="contain"
            aria-label={t('review.notFound.photo')}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <AppText role="heading" variant="heading" align="center">
          {t('review.notFound.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`review.notFound.${mode}`)}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: brandColors.photoBackground,
  },
});
