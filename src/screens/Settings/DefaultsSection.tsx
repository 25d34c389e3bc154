import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IntervalStepper } from '../../components/IntervalStepper';
import { KomiStepper } from '../../components/KomiStepper';
import { ListRow, rowStyles } from '../../components/ListRow';
import { RowSection } from '../../components/RowSection';
import { RulesPicker } from '../../components/RulesPicker';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BOARD_SIZES } from '../../types/board';
import { useSetting } from './useSetting';

const SIZE_OPTIONS = BOARD_SIZES.map(value => ({
  value,
  label: String(value),
}));

export function DefaultsSection(): ReactElement {
  const { t } = useTranslation();
  const size = useSetting('defaultSize');
  const rules = useSetting('defaultRules');
  const komi = useSetting('defaultKomi');
  const interval = useSetting('intervalSec');
  return (
    <RowSection title={t('settings.section.defaults')}>
      <ListRow
        title={t('common.boardSize')}
        trailing={
          <SegmentedControl
            label={t('common.boardSize')}
            options={SIZE_OPTIONS}
            style={rowStyles.picker}
            {...size}
          />
        }
      />
      <ListRow
        title={t('common.rules.label')}
        trailing={<RulesPicker style={rowStyles.picker} {...rules} />}
      />
      <ListRow title={t('common.komi')} trailing={<KomiStepper {...komi} />} />
      <ListRow
        title={t('common.photoInterval')}
        trailing={<IntervalStepper {...interval} />}
      />
    </RowSection>
  );
}
