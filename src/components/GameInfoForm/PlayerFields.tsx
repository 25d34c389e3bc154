import { useState, type ReactElement } from 'react';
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
        <FieldRow key={side} weights={[2, 1]}>
          <FormTextField
            name={`${side}Name`}
            nextName={`${side}Rank`}
            leading={<StoneIcon color={color} size={18} />}
            onFocus={() => setSuggestedSide(side)}
          >
            {suggestedSide === side && <NameSuggestions side={side} />}
          </FormTextField>
          <FormTextField
            name={`${side}Rank`}
            nextName={nextName}
            onFocus={() => setSuggestedSide(null)}
          />
        </FieldRow>
      ))}
    </>
  );
}
