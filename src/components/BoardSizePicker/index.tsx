import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BOARD_SIZES, type BoardSize } from '../../types/board';
import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = BOARD_SIZES.map(size => ({
  value: size,
  label: `${size}×${size}`,
}));

interface BoardSizePickerProps {
  value: BoardSize;
  onChange(size: BoardSize): void;
}

export function BoardSizePicker(props: BoardSizePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.boardSize')}
      options={OPTIONS}
      {...props}
    />
  );
}
