import { z } from 'zod';
import { parseCount, parseKomi, parseResult } from '../../go/input';
import { gameInfoSchema, type GameInfo } from '../../types/gameInfo';

const { shape } = gameInfoSchema;

function cleanLine(text: string): string {
  return text.replace(/[\r\n\t]+/g, ' ').trim();
}

/** Other Go apps read a rank such as 1d only in half-width characters. */
function cleanRank(text: string): string {
  return cleanLine(text.normalize('NFKC'));
}

/** A parser returns null for invalid text, which `schema` then rejects. */
function createInputSchema<Value>(
  parseText: (text: string) => Value | null,
  schema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z.string().transform<unknown>(parseText).pipe(schema);
}

/** Converts typed text to `GameInfo`, whose own schema holds the limits. */
export const formSchema = gameInfoSchema.extend({
  blackName: createInputSchema(cleanLine, shape.blackName),
  blackRank: createInputSchema(cleanRank, shape.blackRank),
  whiteName: createInputSchema(cleanLine, shape.whiteName),
  whiteRank: createInputSchema(cleanRank, shape.whiteRank),
  capturesBlack: createInputSchema(parseCount, shape.capturesBlack),
  capturesWhite: createInputSchema(parseCount, shape.capturesWhite),
  komi: createInputSchema(parseKomi, shape.komi),
  result: createInputSchema(parseResult, shape.result),
  event: createInputSchema(cleanLine, shape.event),
  comment: createInputSchema(text => text.trim(), shape.comment),
});

export type FormValues = z.input<typeof formSchema>;
export type TextFieldName = Exclude<
  keyof FormValues,
  'rules' | 'date' | 'handicap'
>;

export function createFormValues(info: GameInfo): FormValues {
  return {
    ...info,
    komi: String(info.komi),
    capturesBlack: String(info.capturesBlack),
    capturesWhite: String(info.capturesWhite),
  };
}

/** The fields of `edited` that differ from `original`. */
export function diffGameInfo(
  original: GameInfo,
  edited: GameInfo,
): Partial<GameInfo> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) => original[name as keyof GameInfo] !== value,
    ),
  );
}
