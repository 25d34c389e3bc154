import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { StoneIcon } from '../StoneIcon';
import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';
import { NameSuggestions, type Side } from './NameSuggestions';

const PLAYERS = [
  { side: 'black', color: 'B', nextName: 'whiteName' },
  { side: 'white', color: 'W', nextName: undefined },
] as const;

export function PlayerFields(): ReactElement {
  // Not cleared on blur: a pointer that goes down on a suggestion blurs the field first.
  const [suggestedSide, setSuggestedSide] = useState<Side | null>(null);
  return (
    <>
      {PLAYERS.map(({ side, color, nextName }) => (
        <View key={side} style={styles.player}>
          <FieldRow minWidths={[160, 80]}>
            <FormTextField
              name={`${side}Name`}
              nextName={`${side}Rank`}
              leading={<StoneIcon color={color} size={18} />}
              onFocus={() => setSuggestedSide(side)}
            />
            <FormTextField
              name={`${side}Rank`}
              nextName={nextName}
              onFocus={() => setSuggestedSide(null)}
            />
          </FieldRow>
          {suggestedSide === side && <NameSuggestions side={side} />}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  player: { gap: space.xs },
});
