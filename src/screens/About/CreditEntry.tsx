import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressTarget } from '../../components/PressTarget';
import { useToastActions } from '../../hooks/useToastActions';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  space,
  usePalette,
} from '../../theme';
import type { Credit, Link } from './credits';

export function CreditEntry({ credit }: { credit: Credit }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { showError } = useToastActions();
  const links: Link[] = [
    { label: t('settings.about.source'), url: credit.url },
    credit.license,
  ];
  return (
    <View style={styles.entry}>
      <AppText variant="bodyStrong">{credit.name}</AppText>
      <AppText variant="secondary">
        {t('settings.about.author', { author: credit.author })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t(`settings.about.changes.${credit.id}`)}
      </AppText>
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <PressTarget
            key={url}
            role="link"
            label={`${credit.name}, ${label}`}
            onPress={() => Linking.openURL(url).catch(showError)}
            style={styles.link}
          >
            <AppText variant="label" style={styles.linkText}>
              {label}
            </AppText>
            <ExternalLink size={14} color={palette.text} />
          </PressTarget>
        ))}
      </View>
      {credit.notice !== undefined && (
        <View style={styles.notice}>
          <AppText variant="caption" color="textSecondary">
            {credit.notice}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  entry: { gap: space.xs, paddingTop: space.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  linkText: { textDecorationLine: 'underline' },
  notice: {
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.input,
    backgroundColor: palette.inputFill,
  },
}));
