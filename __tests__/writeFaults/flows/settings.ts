import { act, screen, userEvent, within } from '@testing-library/react-native';
import { pressButton, pressInDialog, renderApp } from '../../support/renderApp';
import { hasLabel, hasText, pressButtons } from './support';

async function openSettings(services) {
  await renderApp({ services });
  await pressButton('Settings');
}

async function openStore(services) {
  await openSettings(services);
  await pressButton(/^Store/);
  await screen.findByText('$2.99');
}

function isChecked(role, name) {
  return screen.queryByRole(role, { name, checked: true }) !== null;
}

/** A setting is confirmed when its control keeps the new value. */
function createSettingFlow(labels, settings, isConfirmed) {
  return {
    open: openSettings,
    perform: () => pressButtons(...labels),
    isConfirmed,
    expected: { settings },
  };
}

const UNLOCK_SCORING = {
  open: openStore,
  retry: () => pressButton('Restore purchases'),
  isConfirmed: () =>
    hasText(/^Active until/) && !hasText(/could not be stored/),
  expected: { entitlements: [{ product: 'scoring' }] },
};

export const SETTINGS_FLOWS = {
  'setting the board size': createSettingFlow(['13'], { defaultSize: 13 }, () =>
    isChecked('radio', '13'),
  ),
  'setting the rules': createSettingFlow(
    ['Territory'],
    { defaultRules: 'territory' },
    () => isChecked('radio', 'Territory'),
  ),
  'setting the komi': createSettingFlow(
    ['Decrease Komi'],
    { defaultKomi: 7 },
    () => hasText('7'),
  ),
  'setting the photo interval': createSettingFlow(
    ['Increase Photo every'],
    { intervalSec: 5 },
    () => hasText('5 s'),
  ),
  'setting the theme': createSettingFlow(['Dark'], { appearance: 'dark' }, () =>
    isChecked('radio', 'Dark'),
  ),
  'setting the language': createSettingFlow(
    [/^Language/, 'English'],
    { language: 'en' },
    () => hasLabel(/^Language, English/),
  ),
  'opting out of analytics': createSettingFlow(
    ['Opt out of analytics'],
    { analyticsOptOut: true },
    () => isChecked('switch', 'Opt out of analytics'),
  ),

  'linking cloud files': {
    open: openSettings,
    perform: () => pressButton('Link'),
    isConfirmed: () => hasText('Dropbox · linked'),
    expected: { hasCloudToken: true, settings: { cloudLinked: true } },
  },

  'unlinking cloud files': {
    async open(services) {
      await openSettings(services);
      await pressButtons('Link', 'Unlink');
    },
    perform: () => pressInDialog('Unlink'),
    isConfirmed: () => hasText('Dropbox unlinked'),
    expected: { hasCloudToken: false, settings: { cloudLinked: false } },
  },

  'buying an unlock': {
    ...UNLOCK_SCORING,
    perform: () =>
      userEvent.press(
        within(screen.getByTestId('product-scoring')).getByLabelText('Buy'),
      ),
  },

  'receiving a purchase that was approved later': {
    ...UNLOCK_SCORING,
    perform: ({ billing }) => act(() => billing.buy('scoring')),
  },

  'restoring purchases': {
    ...UNLOCK_SCORING,
    async open(services) {
      await services.billing.buy('scoring');
      await openStore(services);
    },
    perform: UNLOCK_SCORING.retry,
  },
};
