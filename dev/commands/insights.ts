import { analyseJournal } from '@dewprint/core/insights';
import { parseContext } from './contextFile.ts';
import { printEach, readText } from './eachFile.ts';

const USAGE = 'Usage: npm run -s insights -- FILE...\nA file is a context in JSON.';

async function analyseFile(file: string) {
  const { patterns, suspects } = analyseJournal(parseContext(JSON.parse(await readText(file))));
  return {
    patterns: patterns.flatMap(({ stepIds, kind, delay, after, without }) =>
      stepIds.map((stepId) => ({ stepId, kind, delay, after, without })),
    ),
    suspects: suspects.map(({ name, lead, alike }) => ({ name, lead, alike })),
  };
}

await printEach(USAGE, analyseFile, (error) => {
  process.exitCode = 1;
  return { error, patterns: [], suspects: [] };
});
