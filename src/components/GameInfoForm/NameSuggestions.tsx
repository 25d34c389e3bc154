import { useMemo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLibraryStore } from '../../store';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../../theme';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';
import type { FormValues } from './formSchema';
import { listKnownPlayers, suggestPlayers, type Player } from './knownPlayers';

export type Side = 'black' | 'white';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Players of earlier records; a tap fills in the name and the rank. */
export function NameSuggestions({ side }: { side: Side }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, setValue } = useFormContext<FormValues>();
  const [name, rank, opponentName] = useWatch({
    control,
    name: [
      `${side}Name`,
      `${side}Rank`,
      side === 'black' ? 'whiteName' : 'blackName',
    ],
  });
  const summaries = useLibraryStore(state => state.summaries);
  const players = useMemo(() => listKnownPlayers(summaries), [summaries]);
  const suggestions = suggestPlayers(players, { name, rank }, opponentName);

  function selectPlayer(player: Player): void {
    setValue(`${side}Name`, player.name, SET_OPTIONS);
    setValue(`${side}Rank`, player.rank || rank, SET_OPTIONS);
  }

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {suggestions.map(player => (
        <PressTarget
          key={player.name}
          label={t('gameInfo.usePlayer', {
            player: `${player.name} ${player.rank}`.trim(),
          })}
          onPress={() => selectPlayer(player)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <AppText variant="label">{player.name}</AppText>
            {player.rank !== '' && (
              <AppText variant="secondary" color="textSecondary">
                {player.rank}
              </AppText>
            )}
          </View>
        </PressTarget>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(palette => ({
  list: { gap: space.sm },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.pill,
  },
}));
