import Scan from 'lucide-react-native/icons/scan';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SunDim from 'lucide-react-native/icons/sun-dim';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { space } from '../../theme';

const TIPS = [
  { name: 'above', icon: Smartphone },
  { name: 'corners', icon: Scan },
  { name: 'glare', icon: SunDim },
] as const;

/** A card over the camera's picture; the shutter stays usable. */
export function FramingTip({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      <Card style={styles.card}>
        <AppText role="heading" variant="title">
          {t('capture.tip.title')}
        </AppText>
        {TIPS.map(({ name, icon }) => (
          <View key={name} style={styles.tip}>
            <IconTile icon={icon} size={32} />
            <AppText variant="secondary" style={styles.text}>
              {t(`capture.tip.${name}`)}
            </AppText>
          </View>
        ))}
        <Button label={t('capture.tip.dismiss')} onPress={onDismiss} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
  },
  card: { width: '100%', maxWidth: 320, gap: space.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
