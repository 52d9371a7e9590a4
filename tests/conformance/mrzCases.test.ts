import { inspectLine } from '../../scripts/inspectLine';
import { readDataJsonLines } from './dataDirectory';

const NOW = new Date(2027, 0, 8, 12);

function summarizeDocument({ checks, ...fields }) {
  return { ...fields, checkDigits: checks.find(({ id }) => id === 'checkDigits').status };
}

test.each(readDataJsonLines('mrz-cases.jsonl'))('$id', async ({ expected, ...input }) => {
  const { document } = await inspectLine(JSON.stringify(input), NOW);
  expect(document && summarizeDocument(document)).toEqual(expected);
});
