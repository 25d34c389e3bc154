import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoardSizePicker } from '../../components/BoardSizePicker';
import { SegmentedControl } from '../../components/SegmentedControl';
import { space } from '../../theme';
import { CAPTURE_MODES, type CaptureOptions } from '../../types/position';

interface CaptureOptionsPickerProps {
  options: CaptureOptions;
  onChange(options: CaptureOptions): void;
}

export function CaptureOptionsPicker({
  options,
  onChange,
}: CaptureOptionsPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <SegmentedControl
        label={t('capture.mode.label')}
        options={CAPTURE_MODES.map(value => ({
          value,
          label: t(`capture.mode.${value}`),
        }))}
        value={options.mode}
        onChange={mode => onChange({ ...options, mode })}
      />
      {options.mode === 'fullBoard' && (
        <BoardSizePicker
          value={options.boardSize}
          onChange={boardSize => onChange({ ...options, boardSize })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: space.sm } });
