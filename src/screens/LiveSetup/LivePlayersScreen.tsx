import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GameInfoForm } from '../../components/GameInfoForm';
import type { ScreenProps } from '../../navigation/routes';

/** Edits the players of a game that has no record yet, and returns them to Live Record Setup. */
export function LivePlayersScreen({
  navigation,
  route,
}: ScreenProps<'LivePlayers'>): ReactElement {
  const { t } = useTranslation();
  const { info, infoEdits } = route.params;
  return (
    <GameInfoForm
      title={t('live.setup.players')}
      info={info}
      fields="players"
      onSaved={changes =>
        navigation.popTo('LiveSetup', {
          infoEdits: { ...infoEdits, ...changes },
        })
      }
    />
  );
}
