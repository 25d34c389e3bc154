import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, space } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface TitleBarProps {
  title: string;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
  /** Replaces going back to the previous screen. */
  onBack?(): void;
}

export function TitleBar({
  title,
  actions,
  onBack,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  // Equal bases center the title for up to two actions.
  side: {
    flexGrow: 1,
    flexShrink: 1000,
    flexBasis: 2 * MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
  },
  actions: { flexShrink: 0, justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
