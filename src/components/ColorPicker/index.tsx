import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS, type Color } from '../../types/board';
import { SegmentedControl } from '../SegmentedControl';
import { StoneIcon } from '../StoneIcon';

interface ColorPickerProps {
  /** Names the group for screen readers. */
  label: string;
  /** Labels the options "Black" (the default) or "Black to play". */
  wording?: 'color' | 'toPlay';
  value: Color;
  onChange(color: Color): void;
}

export function ColorPicker({
  wording = 'color',
  ...props
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = COLORS.map(color => ({
    value: color,
    label: t(`common.${wording}.${color}`),
    leading: <StoneIcon color={color} size={14} />,
  }));
  return <SegmentedControl options={options} {...props} />;
}
