import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { parse } from '@sabaki/sgf';
import { openGameInfo, openLibraryExport } from '../support/navigation';
import { pressButton } from '../support/preview';

async function downloadSgf(page, label) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, label),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), trees: parse(text) };
}

for (const label of ['Open in another app', 'E-mail']) {
  test(`${label} downloads a file with the edited game info`, async ({
    page,
  }) => {
    await openGameInfo(page);
    await page.getByRole('textbox', { name: 'White name' }).fill('To]m\\as');
    await page.getByRole('textbox', { name: 'Result' }).fill('b + r');
    await pressButton(page, 'Save');
    await pressButton(page, 'Export');

    const { name, trees } = await downloadSgf(page, label);

    expect(name).toMatch(/^\d{4}-\d\d-\d\d Mina vs To m as\.sgf$/);
    expect(trees[0].data).toMatchObject({ PW: ['To]m\\as'], RE: ['B+R'] });
  });
}

test('selected records download as one collection, oldest first', async ({
  page,
}) => {
  await openLibraryExport(page);

  const { trees } = await downloadSgf(page, 'Open in another app');

  expect(trees.map(tree => tree.data.PB?.[0])).toEqual([
    'Jun',
    undefined,
    'Ada',
    'Mina',
  ]);
});
