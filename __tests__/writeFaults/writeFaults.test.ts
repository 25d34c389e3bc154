import { WRITE_OPERATIONS } from '../../dev/writeFaults';
import { CAPTURE_FLOWS } from './flows/capture';
import { EXPORT_FLOWS } from './flows/export';
import { LIVE_FLOWS } from './flows/live';
import { RECORD_FLOWS } from './flows/records';
import { SETTINGS_FLOWS } from './flows/settings';
import { checkWriteFaults, runWithoutFaults } from './harness';

jest.useFakeTimers();
// React's development build captures a stack for each element, which slows down every run.
Error.stackTraceLimit = 0;

const FLOWS = {
  ...CAPTURE_FLOWS,
  ...RECORD_FLOWS,
  ...EXPORT_FLOWS,
  ...SETTINGS_FLOWS,
  ...LIVE_FLOWS,
};
const faultFreeRuns = new Map();

async function getFaultFreeRun(flow) {
  if (!faultFreeRuns.has(flow)) {
    faultFreeRuns.set(flow, await runWithoutFaults(flow));
  }
  return faultFreeRuns.get(flow);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each(Object.entries(FLOWS))('%s', (_, flow) => {
  test('stores its result without faults', async () => {
    const { finalState } = await getFaultFreeRun(flow);

    expect(finalState).toMatchObject(flow.expected);
  });

  test('loses no data and orphans no photo when any write fails', async () => {
    const run = await getFaultFreeRun(flow);

    expect(run.writes).not.toEqual([]);
    await checkWriteFaults(flow, run);
  });
});

test('the flows reach every write operation', async () => {
  const operations = new Set();
  for (const flow of Object.values(FLOWS)) {
    const { writes } = await getFaultFreeRun(flow);
    writes.forEach(({ operation }) => operations.add(operation));
  }

  expect(operations).toEqual(new Set(WRITE_OPERATIONS));
});
