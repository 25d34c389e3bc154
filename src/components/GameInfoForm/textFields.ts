import { Platform, type TextInputProps } from 'react-native';
import { TEXT_LIMITS } from '../../types/gameInfo';
import type { TextFieldName } from './formSchema';

interface TextFieldConfig {
  inputProps: TextInputProps;
  /** Each field has one rule, so one message covers all of its invalid input. */
  error: { key: 'tooLong' | 'count' | 'komi' | 'result'; limit?: number };
}

const NAME: TextFieldConfig = {
  inputProps: { autoCapitalize: 'words', autoCorrect: false },
  error: { key: 'tooLong', limit: TEXT_LIMITS.name },
};

const RANK: TextFieldConfig = {
  inputProps: { autoCapitalize: 'none', autoCorrect: false },
  error: { key: 'tooLong', limit: TEXT_LIMITS.rank },
};

const COUNT: TextFieldConfig = {
  inputProps: { inputMode: 'numeric', selectTextOnFocus: true },
  error: { key: 'count' },
};

/** No field sets `maxLength`: it cuts pasted text and interrupts CJK composition. */
export const TEXT_FIELDS: Record<TextFieldName, TextFieldConfig> = {
  blackName: NAME,
  blackRank: RANK,
  whiteName: NAME,
  whiteRank: RANK,
  capturesBlack: COUNT,
  capturesWhite: COUNT,
  komi: {
    inputProps: {
      // The number pads of iOS have no minus key.
      keyboardType:
        Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
      autoCorrect: false,
      selectTextOnFocus: true,
    },
    error: { key: 'komi' },
  },
  result: {
    inputProps: { autoCapitalize: 'characters', autoCorrect: false },
    error: { key: 'result' },
  },
  event: {
    inputProps: { autoCapitalize: 'sentences' },
    error: { key: 'tooLong', limit: TEXT_LIMITS.event },
  },
  comment: {
    inputProps: { autoCapitalize: 'sentences', multiline: true },
    error: { key: 'tooLong', limit: TEXT_LIMITS.comment },
  },
};
