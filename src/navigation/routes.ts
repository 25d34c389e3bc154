import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Color } from '../types/board';
import type { Product } from '../types/entitlement';
import type { GameInfo } from '../types/gameInfo';
import type { Capture } from '../types/position';

/** The arguments of `navigate` for a screen that needs an unlock. */
export type PaidRoute =
  | [name: 'Scoring', params: { recordId: string }]
  | [name: 'LiveSetup', params: undefined];

export type RouteParams = {
  Library: undefined;
  /** `toMove` is the side to move of the previous problem. */
  Capture: { toMove: Color } | undefined;
  Review: Capture;
  RecordDetail: { recordId: string };
  EditPosition: { recordId: string };
  Solution: { recordId: string };
  GameInfo: { recordId: string };
  Scoring: { recordId: string };
  /** `pending` is where the user continues once `product` is unlocked. */
  Store: { pending: { product: Product; route: PaidRoute } } | undefined;
  /** `infoEdits` are the fields that the user changed in LivePlayers. */
  LiveSetup: { infoEdits: Partial<GameInfo> } | undefined;
  LivePlayers: { info: GameInfo; infoEdits: Partial<GameInfo> };
  LiveRecording: { recordId: string };
  FixMove: { recordId: string; moveIndex: number };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
