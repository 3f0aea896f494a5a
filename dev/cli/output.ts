import { networkInterfaces } from 'node:os';

import { toString as renderQrCode } from 'qrcode';

import type { MailMessage } from '../backend/mailInbox';
import { DEMO_LOGINS } from '../demo/demoLogins';

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return address?.address ?? 'localhost';
}

export async function printSummary(apiPort: number, expoPort: number) {
  const { owner, worker } = DEMO_LOGINS;
  const phoneUrl = `exp://${findLanAddress()}:${expoPort}`;
  console.log(`
${await renderQrCode(phoneUrl, { type: 'terminal', small: true })}
Brackish is running. Ctrl-C stops it.

  Browser   http://localhost:${expoPort}
  Phone     ${phoneUrl} (the QR code above), in Expo Go on the same network
  API       http://localhost:${apiPort}
  Owner     ${owner.email} / ${owner.password}
  Worker    ${worker.email} / ${worker.password}

Mail from the server, with its codes, is printed here.
`);
}

export function printMail({ recipient, subject, text, code }: MailMessage) {
  console.log(`[mail] to ${recipient}: ${subject}\n${code ? `[mail] code ${code}` : text}`);
}

export function printServerProblems(output: string) {
  for (const line of output.split('\n')) {
    if (/WARN|ERROR|panic/.test(line)) {
      console.error(`[server] ${line}`);
    }
  }
}
