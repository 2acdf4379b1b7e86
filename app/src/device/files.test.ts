import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import { PHOTO_NOT_SAVED } from './failWith.ts';
import { photoFolder } from './photoFolder.ts';
import { clearScratch } from './scratch.ts';
import { sharing } from './sharing.ts';

vi.mock('react-native', () => ({}));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = join(...parts.map((part) => part.uri ?? part));
      this.name = basename(this.uri);
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    delete = () => fs.rmSync(this.uri, { recursive: true });
  }
  class File extends Entry {
    static downloadFileAsync = vi.fn();
    get lastModified() {
      return fs.statSync(this.uri).mtimeMs;
    }
    create = () => this.write('');
    write = (content) => fs.writeFileSync(this.uri, content);
    copy = ({ uri }) => fs.promises.copyFile(this.uri, uri);
    move = ({ uri }) => fs.promises.rename(this.uri, uri);
  }
  class Directory extends Entry {
    create = () => fs.mkdirSync(this.uri, { recursive: true });
    list = () => fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
  return { File, Directory, Paths: {} };
});

let phone: string;
beforeEach(() => {
  phone = fs.mkdtempSync(join(tmpdir(), 'dewprint-'));
  Object.assign(Paths, { cache: join(phone, 'cache'), document: join(phone, 'documents') });
  return () => fs.rmSync(phone, { recursive: true });
});

const filesOnPhone = () =>
  fs
    .readdirSync(phone, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

function cache(path: string, writtenAt = new Date()) {
  const uri = join(Paths.cache, path);
  fs.mkdirSync(dirname(uri), { recursive: true });
  fs.writeFileSync(uri, 'pixels');
  fs.utimesSync(uri, writtenAt, writtenAt);
  return uri;
}

test('a kept photo outlives the cache', async () => {
  const folder = photoFolder('account');
  await folder.keep('cheek', cache('ImageManipulator/small.jpg'));
  fs.rmSync(Paths.cache, { recursive: true });
  expect(await folder.names()).toEqual(['cheek']);
  expect(fs.readFileSync(await folder.uriOf('cheek'), 'utf8')).toBe('pixels');
});

test('a failed copy or download leaves nothing under the name', async () => {
  const folder = photoFolder('account');
  vi.mocked(File.downloadFileAsync).mockImplementation(async (_uri, file) => {
    file.write('half');
    throw new Error('Cut off');
  });
  await expect(folder.download('cheek', { uri: '', headers: {} })).rejects.toThrow();
  await expect(folder.keep('cheek', join(phone, 'purged.jpg'))).rejects.toThrow(PHOTO_NOT_SAVED);
  expect(await folder.uriOf('cheek')).toBeNull();
});

test('erasing leaves no photo, original or export on the phone', async () => {
  const folder = photoFolder('account');
  cache('Camera/label.jpg');
  cache('ImagePicker/face.heic');
  cache('font.otf');
  await folder.keep('cheek', cache('ImageManipulator/small.jpg'));
  await sharing.file({ name: 'export.json', mimeType: 'application/json', content: '{}' });
  expect(fs.readFileSync(vi.mocked(shareAsync).mock.lastCall[0], 'utf8')).toBe('{}');

  await folder.erase();
  expect(filesOnPhone()).toEqual(['font.otf']);
});

test('clearing old files spares the photo of an interrupted pick', () => {
  cache('ImagePicker/old.jpg', new Date(1000));
  cache('ImagePicker/interrupted.jpg', new Date(3000));
  clearScratch(2000);
  expect(filesOnPhone()).toEqual(['interrupted.jpg']);
});
