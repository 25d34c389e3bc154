import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useUnlock } from '../../hooks/useUnlock';

export function LibraryFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked, openPaidRoute } = useUnlock('recording');
  return (
    <ButtonRow>
      <Button
        icon={Camera}
        label={t('library.newCapture')}
        onPress={() => navigation.navigate('Capture')}
      />
      <Button
        variant="accent"
        icon={Video}
        label={t('library.liveRecord')}
        isLocked={isLocked}
        onPress={() => openPaidRoute(['LiveSetup', undefined])}
      />
    </ButtonRow>
  );
}
