import Grip from 'lucide-react-native/icons/grip';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BoardSizePicker } from '../../components/BoardSizePicker';
import { ColorPicker } from '../../components/ColorPicker';
import { IntervalStepper } from '../../components/IntervalStepper';
import { ListRow } from '../../components/ListRow';
import { RowCard } from '../../components/RowGroup';
import { Stepper } from '../../components/Stepper';
import { space } from '../../theme';
import type { Color } from '../../types/board';
import { MAX_HANDICAP } from '../../types/gameInfo';
import type { LiveSetup } from './useLiveSetup';

interface SetupFieldsProps {
  setup: LiveSetup;
  onEditPlayers(): void;
}

export function SetupFields({
  setup: { plan, info, intervalSec, updateChoices, setIntervalSec },
  onEditPlayers,
}: SetupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const firstColorLabel = t(
    plan.opening === 'inProgress'
      ? 'live.setup.nextColor'
      : 'live.setup.firstColor',
  );
  const formatPlayer = (color: Color, name: string, rank: string): string =>
    `${name || t(`common.color.${color}`)} ${rank}`.trim();
  const players = t('common.versus', {
    black: formatPlayer('B', info.blackName, info.blackRank),
    white: formatPlayer('W', info.whiteName, info.whiteRank),
  });

  return (
    <>
      <View style={styles.field}>
        <AppText variant="secondary" color="textSecondary" aria-hidden>
          {t('common.boardSize')}
        </AppText>
        <BoardSizePicker
          value={plan.boardSize}
          onChange={boardSize => updateChoices({ boardSize })}
        />
      </View>
      <View style={styles.field}>
        <AppText variant="secondary" color="textSecondary" aria-hidden>
          {firstColorLabel}
        </AppText>
        <ColorPicker
          label={firstColorLabel}
          value={plan.firstColor}
          onChange={firstColor => updateChoices({ firstColor })}
        />
      </View>
      <RowCard>
        <ListRow
          icon={Users}
          title={t('live.setup.players')}
          subtitle={`${players} · ${t('common.komiValue', {
            value: info.komi,
          })}`}
          onPress={onEditPlayers}
        />
        <ListRow
          icon={Grip}
          title={t('live.setup.handicap')}
          trailing={
            <Stepper
              label={t('live.setup.handicap')}
              value={plan.handicap}
              min={0}
              max={MAX_HANDICAP}
              onChange={handicap =>
                updateChoices({ handicap, firstColor: undefined })
              }
            />
          }
        />
        <ListRow
          icon={Timer}
          title={t('common.photoInterval')}
          trailing={
            <IntervalStepper value={intervalSec} onChange={setIntervalSec} />
          }
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
