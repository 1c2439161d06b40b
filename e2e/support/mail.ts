import {expect} from '@playwright/test';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {Servers} from './servers';

/** A file that server/dev/smtp_sink.py wrote. */
type Mail = {recipients: string[]; text: string};

function listMails({dataDirectory}: Servers, recipient: string): Mail[] {
  if (!dataDirectory) {
    throw new Error("with E2E_API_URL, set DATA_DIRECTORY to that server's");
  }
  const directory = path.join(dataDirectory, 'mail');
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map((fileName): Mail =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .filter(({recipients}) => recipients.includes(recipient));
}

/** Waits until recipient has a mail, and returns the code in the newest. */
export async function waitForResetCode(
  servers: Servers,
  recipient: string,
): Promise<string> {
  await expect.poll(() => listMails(servers, recipient)).not.toEqual([]);
  const {text} = listMails(servers, recipient).at(-1) as Mail;
  const code = text.match(/\d{4} ?\d{4}/)?.[0];
  if (!code) {
    throw new Error(`the mail to ${recipient} has no 8-digit code: ${text}`);
  }
  return code;
}
