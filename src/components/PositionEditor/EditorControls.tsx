import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Color } from '../../types/board';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ColorPicker } from '../ColorPicker';
import type { DraftEditor } from './useDraftEditor';
import type { EditorAction, Submission } from './useSubmission';

interface EditorControlsProps {
  editor: DraftEditor;
  actions: EditorAction[];
  submission: Submission;
  isSideFixed: boolean;
  isBlocked: boolean;
}

/** The side to move and the actions; a single action shares its row with the side. */
export function EditorControls({
  editor: { draft, applyEdit },
  actions,
  submission,
  isSideFixed,
  isBlocked,
}: EditorControlsProps): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = actions.length === 1;

  function chooseSide(toMove: Color): void {
    applyEdit(current =>
      current.toMove === toMove ? current : { ...current, toMove },
    );
  }

  const sidePicker = (
    <ColorPicker
      label={t('review.toPlay')}
      wording={isSingleRow ? 'color' : 'toPlay'}
      value={draft.toMove}
      onChange={chooseSide}
    />
  );
  const buttons = actions.map((action, index) => (
    <Button
      key={action.label}
      variant={index === actions.length - 1 ? 'primary' : 'outline'}
      label={action.label}
      isLoading={
        submission.isRunning && submission.action?.label === action.label
      }
      isDisabled={isBlocked || draft.isReadingPending || submission.isRunning}
      onPress={() => submission.startAction(action)}
    />
  ));

  if (isSideFixed) {
    return <ButtonRow>{buttons}</ButtonRow>;
  }
  return (
    <View style={styles.column}>
      {isSingleRow ? (
        <View style={styles.row}>
          <View style={styles.sideCell}>
            <AppText variant="caption" color="textSecondary" aria-hidden>
              {t('review.toPlay')}
            </AppText>
            {sidePicker}
          </View>
          <View style={styles.buttonCell}>{buttons}</View>
        </View>
      ) : (
        <>
          {sidePicker}
          <ButtonRow>{buttons}</ButtonRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.md,
    rowGap: space.sm,
  },
  sideCell: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  buttonCell: { flexGrow: 2, minWidth: 96, maxWidth: '100%' },
});
