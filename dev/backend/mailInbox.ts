import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getPort, LOOPBACK_HOST } from './ports';
import { waitUntil } from './waitUntil';

export type MailMessage = { recipient: string; subject: string; text: string; code?: string };

export type MailInbox = Awaited<ReturnType<typeof startMailInbox>>;

/** Starts an SMTP server that keeps every message in memory. Port 0 is any free loopback port. */
export async function startMailInbox(onMessage?: (message: MailMessage) => void, port = 0) {
  const messages: MailMessage[] = [];
  const takenMessages = new Set<MailMessage>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0];
        for (const { address } of session.envelope.rcptTo) {
          const message = { recipient: address.toLowerCase(), subject, text, code };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  /** Waits for the oldest message to `email` that no earlier call returned. */
  async function takeMessage(email: string): Promise<MailMessage> {
    const recipient = email.trim().toLowerCase();
    const message = await waitUntil(`a message to ${recipient}`, () =>
      messages.find((entry) => entry.recipient === recipient && !takenMessages.has(entry)),
    );
    takenMessages.add(message);
    return message;
  }

  async function takeCode(email: string): Promise<string> {
    const { code, subject } = await takeMessage(email);
    if (code === undefined) {
      throw new Error(`message "${subject}" to ${email} holds no 6-digit code`);
    }
    return code;
  }

  return {
    port: getPort(listener),
    messages,
    takeMessage,
    takeCode,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
