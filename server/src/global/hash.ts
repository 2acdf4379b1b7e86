import { createHash, createHmac } from 'node:crypto';
import type { Settings } from './settings.ts';

/** For values too varied to guess, such as tokens and photos. */
export const digest = (value: string | Buffer): string =>
  createHash('sha256').update(value).digest('hex');

/** For guessable values, such as codes and addresses: a copy of the database cannot test a guess. */
export const keyedHash = ({ SECRET_KEY }: Settings, value: string): string =>
  createHmac('sha256', SECRET_KEY).update(value).digest('hex');
