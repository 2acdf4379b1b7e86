import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** For a setting that names a file which the server reads as it starts. */
export async function withTemporaryFile<Result>(
  content: string | Buffer,
  use: (file: string) => Promise<Result>,
) {
  const folder = mkdtempSync(join(tmpdir(), 'dewprint-'));
  const file = join(folder, 'file');
  writeFileSync(file, content);
  return use(file).finally(() => rmSync(folder, { recursive: true }));
}
