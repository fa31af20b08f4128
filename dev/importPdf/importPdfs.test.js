import { createBlueFile, createWhiteFile } from '../testing/importFlow';
import { importPdfs } from './importPdfs';
import { parseOptions } from './parseOptions';

const options = parseOptions(['--today', '2027-05-17', 'white.pdf']);

test('reports the state after each PDF', async () => {
  const imports = await importPdfs([await createWhiteFile(), await createBlueFile()], options);

  expect(imports).toMatchObject([
    { error: null, colour: 'white', calendarWriteCount: 3, reminders: ['2027-06-02T09:00'] },
    {
      colour: 'blue',
      changes: [{ kind: 'removed' }, { kind: 'moved' }],
      events: [{ title: 'Test – Day 1' }, { title: 'Test – Day 2', start: '2027-06-10T05:30:00.000Z' }],
      calendarWriteCount: 2,
    },
  ]);
});

test('reports a refused file and continues', async () => {
  const imports = await importPdfs([{ name: 'empty.pdf', bytes: new Uint8Array() }, await createWhiteFile()], options);

  expect(imports).toMatchObject([{ error: 'not_pdf', days: [] }, { error: null }]);
});
