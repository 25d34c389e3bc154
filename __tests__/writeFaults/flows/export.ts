import { pressButton, renderApp } from '../../support/renderApp';
import { hasText, pressButtons } from './support';

const FILE_NAMES = ['2026-01-01 Ada vs Jun.sgf'];

async function openExportSheet(services) {
  await renderApp({ services });
  await pressButtons(/^Ada vs Jun/, 'Export');
}

export const EXPORT_FLOWS = {
  'opening an SGF file in another app': {
    open: openExportSheet,
    perform: () => pressButton('Open in another app'),
    isConfirmed: () => hasText('SGF shared'),
    expected: { sharedFiles: FILE_NAMES },
  },

  'mailing an SGF file': {
    open: openExportSheet,
    perform: () => pressButton('E-mail'),
    isConfirmed: () => hasText('E-mail draft opened'),
    expected: { mailedFiles: FILE_NAMES },
  },

  'the first cloud save, which links the account': {
    open: openExportSheet,
    perform: () => pressButton(/^Save to cloud files/),
    isConfirmed: () => hasText('Saved to Dropbox'),
    expected: {
      uploadedFiles: FILE_NAMES,
      hasCloudToken: true,
      settings: { cloudLinked: true },
    },
  },
};
