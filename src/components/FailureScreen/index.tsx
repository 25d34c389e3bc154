import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Backdrop } from '../Backdrop';
import { Button } from '../Button';
import { MessageView } from '../MessageView';

interface FailureScreenProps {
  actionLabel: string;
  onAction(): void;
}

/** Shown in place of the navigator, so it cannot use `ScreenLayout`. */
export function FailureScreen({
  actionLabel,
  onAction,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Backdrop />
      <SafeAreaView style={styles.fill}>
        <MessageView
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={actionLabel} onPress={onAction} />
        </MessageView>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
