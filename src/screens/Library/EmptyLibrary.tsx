import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BoardView } from '../../components/BoardView';
import { ScrollContent } from '../../components/ScrollContent';
import { parseBoard } from '../../go/board';
import { radius, space } from '../../theme';

const ILLUSTRATION = parseBoard(`
  . . . . . . . . .
  . . . . . . . . .
  . . . . . . O . .
  . . O . . . . . .
  . . . . X . X . .
  . . . . . . . X .
  . . O . X O O . .
  . . . X O X . . .
  . . . . . . . . .
`);
const ILLUSTRATION_LAST_MOVE = { x: 6, y: 2 };

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.illustration} aria-hidden>
        <BoardView
          board={ILLUSTRATION}
          lastMove={ILLUSTRATION_LAST_MOVE}
          hasCoordinates={false}
        />
      </View>
      <AppText align="center" style={styles.message}>
        <AppText variant="bodyStrong">{t('library.empty.title')}</AppText>
        {t('library.empty.message')}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    paddingTop: space.lg,
  },
  illustration: {
    width: 164,
    borderRadius: radius.button,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.14)',
    transform: [{ rotate: '-5deg' }],
  },
  message: { maxWidth: 280 },
});
