import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeCorner, resizeBoard, resizeRegion } from '../../go/draft';
import {
  MIN_REGION_SIZE,
  PROBLEM_BOARD_SIZE,
  type BoardSize,
} from '../../types/board';
import { BoardSizePicker } from '../BoardSizePicker';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Stepper } from '../Stepper';
import { CornerPicker } from './CornerPicker';
import type { DraftEditor } from './useDraftEditor';

const DIMENSIONS = ['cols', 'rows'] as const;

interface ShapeSheetProps {
  editor: DraftEditor;
  isVisible: boolean;
  onClose(): void;
}

/** Changes the size of a full board, or the corner, columns and rows of a problem. */
export function ShapeSheet({
  editor: { draft, applyEdit },
  isVisible,
  onClose,
}: ShapeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { region } = draft;
  return (
    <BottomSheet
      isVisible={isVisible}
      title={region ? t('review.shape.regionTitle') : t('common.boardSize')}
      onClose={onClose}
    >
      {region ? (
        <>
          <CornerPicker
            value={region.corner}
            onChange={corner =>
              applyEdit(current => changeCorner(current, corner))
            }
          />
          <RowGroup>
            {DIMENSIONS.map(dimension => (
              <ListRow
                key={dimension}
                title={t(`review.shape.${dimension}`)}
                trailing={
                  <Stepper
                    label={t(`review.shape.${dimension}`)}
                    value={region[dimension]}
                    min={MIN_REGION_SIZE}
                    max={PROBLEM_BOARD_SIZE}
                    onChange={lineCount =>
                      applyEdit(current =>
                        resizeRegion(current, { [dimension]: lineCount }),
                      )
                    }
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <BoardSizePicker
          value={draft.board.length as BoardSize}
          onChange={size => applyEdit(current => resizeBoard(current, size))}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}
