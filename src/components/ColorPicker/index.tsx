import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS, type Color } from '../../types/board';
import { SegmentedControl } from '../SegmentedControl';
import { StoneIcon } from '../StoneIcon';

interface ColorPickerProps {
  /** Names the group for screen readers. */
  label: string;
  value: Color;
  onChange(color: Color): void;
}

export function ColorPicker(props: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = COLORS.map(color => ({
    value: color,
    label: t(`common.color.${color}`),
    leading: <StoneIcon color={color} size={14} />,
  }));
  return <SegmentedControl options={options} {...props} />;
}
