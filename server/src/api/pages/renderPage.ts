import { readFileSync } from 'node:fs';
import type { LegalText } from '@dewprint/core/legal';
import Mustache from 'mustache';
import type { Settings } from '#server/global/settings.ts';

export interface Page extends LegalText {
  addressForm?: { email: string };
  codeForm?: { email: string };
  /** Shown beside the form's field. */
  problem?: string;
}

const read = (name: string) => readFileSync(new URL(name, import.meta.url), 'utf8');
const template = read('page.mustache');
const style = read('page.css');

export const renderPage = ({ CONTACT, MAIL_FROM }: Settings, page: Page): string =>
  Mustache.render(template, { ...page, contact: CONTACT ?? MAIL_FROM }, { style });
