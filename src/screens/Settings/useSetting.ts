import { useToastActions } from '../../hooks/useToastActions';
import { useSettingsStore } from '../../store';
import type { Settings } from '../../types/settings';

/** The props of a control that edits one setting. A failed write reverts it and shows a toast. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): { value: Settings[Name]; onChange(value: Settings[Name]): void } {
  const { showError } = useToastActions();
  const updateSettings = useSettingsStore(state => state.updateSettings);
  return {
    value: useSettingsStore(state => state.settings[name]),
    onChange(value) {
      updateSettings({ [name]: value }).catch(showError);
    },
  };
}
