import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardLayout } from '../../components/BoardLayout';
import { BoardView } from '../../components/BoardView';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PlayersCard } from '../../components/PlayersCard';
import { RecordLoader } from '../../components/RecordLoader';
import { RowCard } from '../../components/RowGroup';
import { ScoreBanner } from '../../components/ScoreBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StoneIcon } from '../../components/StoneIcon';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import type { GameRecord } from '../../types/record';
import { InfoCard } from './InfoCard';
import { MoveNavigator } from './MoveNavigator';
import { RecordActions } from './RecordActions';
import { useReplay } from './useReplay';

export function RecordDetailScreen({
  route,
}: ScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordLoader recordId={route.params.recordId} title={t('detail.title')}>
      {record => <RecordDetail record={record} />}
    </RecordLoader>
  );
}

/** Edits the shown move of a game, and otherwise the record's starting position. */
function EditButton({
  record,
  moveNumber,
}: {
  record: GameRecord;
  moveNumber: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordId = record.id;
  const isGame = record.type === 'game';
  if (isGame && moveNumber > 0) {
    const moveIndex = moveNumber - 1;
    return (
      <IconButton
        icon={SquarePen}
        label={t('detail.fixMove')}
        onPress={() => navigation.navigate('FixMove', { recordId, moveIndex })}
      />
    );
  }
  return (
    <IconButton
      icon={SquarePen}
      label={t(isGame ? 'detail.editSetup' : 'detail.editPosition')}
      onPress={() => navigation.navigate('EditPosition', { recordId })}
    />
  );
}

function RecordDetail({ record }: { record: GameRecord }): ReactElement {
  const { t } = useTranslation();
  const { moveNumber, board, lastMove, captures, goToMove } = useReplay(record);
  const { type, region, moves, score, toMove } = record;
  const summary =
    type === 'problem' ? (
      <RowCard>
        <ListRow
          leading={<StoneIcon color={toMove} size={26} />}
          title={t(`common.toPlay.${toMove}`)}
        />
      </RowCard>
    ) : (
      <PlayersCard info={record.info} captures={captures} />
    );

  return (
    <ScreenLayout
      header={
        <TitleBar
          title={t(`common.recordType.${type}`)}
          actions={<EditButton record={record} moveNumber={moveNumber} />}
        />
      }
      actionBar={<RecordActions record={record} />}
    >
      <BoardLayout
        region={region}
        summary={summary}
        board={
          <BoardView board={board} region={region} lastMove={lastMove?.point} />
        }
      >
        {moves.length > 0 && (
          <MoveNavigator
            moves={moves}
            moveNumber={moveNumber}
            onChange={goToMove}
          />
        )}
        {score && <ScoreBanner score={score} />}
        <InfoCard
          record={record}
          photoPath={lastMove?.photoUri ?? record.photoUri}
        />
      </BoardLayout>
    </ScreenLayout>
  );
}
