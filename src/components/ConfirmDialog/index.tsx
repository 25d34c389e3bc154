import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, space } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconTile } from '../IconTile';
import { ModalLayer } from '../ModalLayer';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ModalLayer
      isVisible={isVisible}
      label={title}
      onClose={onCancel}
      style={styles.layer}
    >
      <ScrollView
        testID="confirm-dialog"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <View style={styles.description}>
          <IconTile icon={icon} size={52} isDestructive={isDestructive} />
          <AppText
            role="heading"
            variant="heading"
            align="center"
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        <ButtonRow>
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(palette => ({
  layer: { justifyContent: 'center', padding: space.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  content: { gap: 20, padding: space.xl },
  description: { alignItems: 'center', gap: space.sm },
  title: { marginTop: space.xs },
}));
