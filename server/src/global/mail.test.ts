import { createTransport } from 'nodemailer';
import { expect, it } from 'vitest';
import { smtpOptions } from './mail.ts';

const optionsInUse = (url: string) => createTransport(smtpOptions(url)).transporter.options;

it.each([
  ['smtp://mail.dewprint.test:587', true],
  ['smtp://mail.dewprint.test?requireTLS=false&ignoreTLS=true', true],
  ['smtp://127.0.0.1.dewprint.test', true],
  ['smtp://192.0.2.1', true],
  ['smtp://127.0.0.1:1025', false],
  ['smtp://[::1]:1025', false],
  ['smtp://localhost', false],
])('mail through %s needs TLS: %s', (url, requireTLS) => {
  expect(optionsInUse(url).requireTLS ?? false).toBe(requireTLS);
  expect(optionsInUse(url).ignoreTLS).toBeFalsy();
});

it('signs in with the escaped name and password of the address', () => {
  expect(optionsInUse('smtps://hello%40dewprint.test:a%2Fb@mail.dewprint.test')).toMatchObject({
    host: 'mail.dewprint.test',
    secure: true,
    auth: { user: 'hello@dewprint.test', pass: 'a/b' },
  });
});
