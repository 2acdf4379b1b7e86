import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const messages: { to: string; subject: string; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, answer) =>
      answer(address.endsWith('.invalid') ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, accept) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) messages.push({ to: address, subject, text });
      accept();
    },
  });
  // A sender that is cut off mid-message is no fault of the mailbox.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    /** The latest code. The server has sent it by the time that it replies. */
    codeFor(email: string): string {
      const code = messages.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
