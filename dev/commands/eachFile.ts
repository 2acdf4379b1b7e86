import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

/** npm runs a script in the project's root, and tells it where the user was. */
export const WORKING_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

export const readText = async (file: string): Promise<string> =>
  new TextDecoder().decode(await readFile(file));

function reasonOf(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (error instanceof SyntaxError) return `The file is not valid JSON: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

/** Prints one JSON line for each file on the command line. A bad file does not stop the rest. */
export async function printEach(
  usage: string,
  run: (absolutePath: string) => Promise<object>,
  onFailure: (reason: string) => object,
): Promise<void> {
  const files = process.argv.slice(2);
  if (!files.length) {
    console.error(usage);
    process.exitCode = 2;
  }
  for (const file of files) {
    const result = await run(path.resolve(WORKING_DIRECTORY, file)).catch((error: unknown) =>
      onFailure(reasonOf(error)),
    );
    console.log(JSON.stringify({ file, ...result }));
  }
}
