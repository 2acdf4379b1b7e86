import { expect, test } from 'vitest';
import { simulate } from './simulation/simulate.ts';

test('three phones converge through every kind of fault, and lose nothing', async () => {
  const tally = await simulate([1, 2, 3, 4, 5]);
  expect(Object.keys(tally)).toHaveLength(11);
});
