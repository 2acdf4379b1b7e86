import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { toCsv } from './index.ts';

const readBack = (cell) =>
  Papa.parse(toCsv(['Name', 'Score'], [[cell, 1]]), { delimiter: ',' }).data[1][0];

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n+2'])(
  'keeps %j from running as a formula',
  (text) => {
    expect(readBack(text)).toBe(`'${text}`);
  },
);

it('keeps other text as it is', () => {
  expect(readBack('Crème, "rich"\nat night')).toBe('Crème, "rich"\nat night');
});
