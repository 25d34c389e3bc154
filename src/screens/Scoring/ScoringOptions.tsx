import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { KomiStepper } from '../../components/KomiStepper';
import { ListRow, rowStyles } from '../../components/ListRow';
import { RowCard } from '../../components/RowGroup';
import { RulesPicker } from '../../components/RulesPicker';
import { Stepper } from '../../components/Stepper';
import { ToggleRow } from '../../components/ToggleRow';
import { space } from '../../theme';
import { COLORS, MIN_HANDICAP_STONE_COUNT } from '../../types/board';
import type { GameRecord } from '../../types/record';
import type { ScoringDraft } from './useScoringDraft';

const MAX_CAPTURE_COUNT = 999;

/** Takes no dead stones, so toggling a group does not render the options again. */
interface ScoringOptionsProps extends Omit<ScoringDraft, 'deadStones'> {
  record: GameRecord;
  hasSekiEyes: boolean;
  onChange(changes: Partial<ScoringDraft>): void;
}

export const ScoringOptions = memo(function ScoringOptionsComponent({
  record,
  hasSekiEyes,
  onChange,
  ...options
}: ScoringOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { handicap } = record.info;
  const isTerritory = options.rules === 'territory';
  return (
    <RowCard>
      <ListRow
        title={t('common.rules.label')}
        trailing={
          <RulesPicker
            value={options.rules}
            onChange={rules => onChange({ rules })}
            style={rowStyles.picker}
          />
        }
      />
      {isTerritory && record.type === 'position' && (
        <AppText variant="secondary" color="warningText" style={styles.hint}>
          {t('scoring.prisonersHint')}
        </AppText>
      )}
      {isTerritory &&
        COLORS.map(color => (
          <ListRow
            key={color}
            title={t(`scoring.prisoners.${color}`)}
            trailing={
              <Stepper
                label={t(`scoring.prisoners.${color}`)}
                value={options.captures[color]}
                min={0}
                max={MAX_CAPTURE_COUNT}
                onChange={count =>
                  onChange({
                    captures: { ...options.captures, [color]: count },
                  })
                }
              />
            }
          />
        ))}
      <ListRow
        title={t('common.komi')}
        trailing={
          <KomiStepper
            value={options.komi}
            onChange={komi => onChange({ komi })}
          />
        }
      />
      {isTerritory && hasSekiEyes && (
        <ToggleRow
          title={t('scoring.excludeSeki')}
          subtitle={t('scoring.excludeSekiHint')}
          value={options.excludesSekiEyes}
          onChange={excludesSekiEyes => onChange({ excludesSekiEyes })}
        />
      )}
      {!isTerritory && handicap >= MIN_HANDICAP_STONE_COUNT && (
        <ToggleRow
          title={t('scoring.compensate')}
          subtitle={t('scoring.compensateHint', { value: handicap })}
          value={options.compensatesHandicap}
          onChange={compensatesHandicap => onChange({ compensatesHandicap })}
        />
      )}
    </RowCard>
  );
});

const styles = StyleSheet.create({ hint: { paddingVertical: space.sm } });
