import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloudFiles } from '../../hooks/useCloudFiles';
import { useToastActions } from '../../hooks/useToastActions';
import { MIN_TOUCH_SIZE } from '../../theme';

export function CloudRow(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToastActions();
  const { isLinked, linkAccount, unlinkAccount } = useCloudFiles();
  const [isConfirming, setIsConfirming] = useState(false);

  const linking = useAsyncAction(async () => {
    if (await linkAccount()) {
      showSuccess(t('settings.cloud.linkDone'));
    }
  });
  const unlinking = useAsyncAction(async () => {
    await unlinkAccount();
    setIsConfirming(false);
    showSuccess(t('settings.cloud.unlinkDone'));
  });

  return (
    <>
      <ListRow
        icon={Cloud}
        title={t('settings.cloud.label')}
        subtitle={t(`settings.cloud.${isLinked ? 'linked' : 'notLinked'}`)}
        trailing={
          <Button
            variant="outline"
            label={t(`settings.cloud.${isLinked ? 'unlink' : 'link'}`)}
            isLoading={linking.isRunning}
            onPress={isLinked ? () => setIsConfirming(true) : linking.runAction}
            style={styles.button}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={CloudOff}
        title={t('settings.cloud.unlinkTitle')}
        message={t('settings.cloud.unlinkMessage')}
        confirmLabel={t('settings.cloud.unlink')}
        isLoading={unlinking.isRunning}
        onConfirm={unlinking.runAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE },
});
