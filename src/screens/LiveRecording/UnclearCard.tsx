import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme';
import type { Question } from './describeUnclear';

interface UnclearCardProps {
  question: Question;
  onAccept(): void;
  /** Null leaves Correct to the action bar, to save room. */
  onCorrect: (() => void) | null;
}

export function UnclearCard({
  question: { title, message, acceptLabel },
  onAccept,
  onCorrect,
}: UnclearCardProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${title} ${message}`, { isAnnouncedOnMount: true });
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
      {(onCorrect !== null || acceptLabel !== undefined) && (
        <ButtonRow>
          {onCorrect !== null && (
            <Button
              variant="outline"
              label={t('live.correct.action')}
              onPress={onCorrect}
            />
          )}
          {acceptLabel !== undefined && (
            <Button label={acceptLabel} onPress={onAccept} />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: space.md },
  text: { gap: 2 },
});
