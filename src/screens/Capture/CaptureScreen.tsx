import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CameraProblemView } from '../../components/CameraProblemView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TitleBar } from '../../components/TitleBar';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { ScreenProps } from '../../navigation/routes';
import { useSettingsStore } from '../../store';
import { AppearanceContext, space } from '../../theme';
import type { CaptureOptions } from '../../types/position';
import { CaptureOptionsPicker } from './CaptureOptionsPicker';
import { ReadingProgress } from './ReadingProgress';
import { useCaptureActions } from './useCaptureActions';
import { Viewfinder } from './Viewfinder';

export function CaptureScreen({ route }: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation();
  const defaultSize = useSettingsStore(state => state.settings.defaultSize);
  const [options, setOptions] = useState<CaptureOptions>({
    mode: 'fullBoard',
    boardSize: defaultSize,
  });
  const access = useCameraAccess();
  const actions = useCaptureActions(options, route.params?.toMove ?? 'B');
  const optionsPicker = (
    <CaptureOptionsPicker options={options} onChange={setOptions} />
  );

  if (access.problem === null) {
    return (
      <AppearanceContext value="dark">
        <Viewfinder
          access={access}
          actions={actions}
          mode={options.mode}
          optionsPicker={optionsPicker}
        />
      </AppearanceContext>
    );
  }
  return (
    <ScreenLayout header={<TitleBar title={t('capture.title')} />}>
      <CameraProblemView problem={access.problem} onRetry={access.retryCamera}>
        <AppText
          variant="secondary"
          color="textSecondary"
          align="center"
          style={styles.alternative}
        >
          {t('capture.withoutCamera')}
        </AppText>
        {optionsPicker}
        <Button
          variant="outline"
          icon={ImageIcon}
          label={t('capture.import')}
          isLoading={actions.isBusy}
          onPress={actions.importPhoto}
        />
        <Button
          variant="plain"
          label={t('capture.enterByHand')}
          isDisabled={actions.isBusy}
          onPress={actions.enterByHand}
        />
      </CameraProblemView>
      {actions.pendingPhotoUri !== null && (
        <ReadingProgress photoUri={actions.pendingPhotoUri} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ alternative: { marginTop: space.lg } });
