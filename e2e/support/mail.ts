import {expect} from '@playwright/test';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** A file that server/dev/smtp_sink.py wrote. */
type Mail = {recipients: string[]; subject: string; text: string};

function listMails(recipient: string): Mail[] {
  if (!process.env.DATA_DIRECTORY) {
    throw new Error("with E2E_API_URL, set DATA_DIRECTORY to that server's");
  }
  const directory = path.join(process.env.DATA_DIRECTORY, 'mail');
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map((fileName): Mail =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .filter(({recipients}) => recipients.includes(recipient));
}

/** Waits until recipient has a mail, and returns the newest. */
export async function waitForMail(recipient: string): Promise<Mail> {
  await expect.poll(() => listMails(recipient)).not.toEqual([]);
  return listMails(recipient).at(-1) as Mail;
}
