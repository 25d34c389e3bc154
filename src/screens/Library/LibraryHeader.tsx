import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_MARGIN,
  space,
  textStyles,
  useAppearance,
  usePalette,
} from '../../theme';

interface BrandHeaderProps {
  hasRecords: boolean;
  onSearch(): void;
  onSelect(): void;
}

export function BrandHeader({
  hasRecords,
  onSearch,
  onSelect,
}: BrandHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <AppLogo size={34} />
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.appName}
      >
        {t('common.appName')}
      </AppText>
      {hasRecords && (
        <IconButton
          icon={Search}
          label={t('library.search')}
          onPress={onSearch}
        />
      )}
      {hasRecords && (
        <IconButton
          icon={ListChecks}
          label={t('library.select')}
          onPress={onSelect}
        />
      )}
      <IconButton
        icon={Settings}
        label={t('library.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

interface SearchHeaderProps {
  query: string;
  onChangeQuery(query: string): void;
  onClose(): void;
}

export function SearchHeader({
  query,
  onChangeQuery,
  onClose,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      <TextInput
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        aria-label={t('library.search')}
        enterKeyHint="search"
        keyboardAppearance={useAppearance()}
        placeholder={t('library.searchPlaceholder')}
        placeholderTextColor={palette.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.searchField}
      />
      <IconButton icon={X} label={t('library.closeSearch')} onPress={onClose} />
    </View>
  );
}

interface SelectionHeaderProps {
  selectedCount: number;
  onSelectAll(): void;
  onClose(): void;
}

export function SelectionHeader({
  selectedCount,
  onSelectAll,
  onClose,
}: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <LiveText role="heading" variant="title" style={styles.title}>
        {t('library.selectedCount', { value: selectedCount })}
      </LiveText>
      <Button
        variant="plain"
        label={t('library.selectAll')}
        onPress={onSelectAll}
      />
      <IconButton
        icon={X}
        label={t('library.stopSelecting')}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: space.sm,
  },
  appName: { flex: 1, marginLeft: 10 },
  title: { flex: 1 },
  searchField: {
    // No line height: with one, iOS moves the text of a single-line input off center.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    backgroundColor: palette.card,
    color: palette.text,
  },
}));
