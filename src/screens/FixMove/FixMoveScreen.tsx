import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../components/RecordLoader';
import type { ScreenProps } from '../../navigation/routes';
import { MoveEditorView } from './MoveEditorView';

export function FixMoveScreen({ route }: ScreenProps<'FixMove'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, moveIndex } = route.params;
  return (
    <RecordLoader recordId={recordId} title={t('moves.title')}>
      {record => <MoveEditorView record={record} initialIndex={moveIndex} />}
    </RecordLoader>
  );
}
