import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import type {ReportCreate} from '@/api/generated';

import {createAccount, requestAs} from './accounts';

export async function reportAsNewAccount(
  page: Page,
  report: Omit<ReportCreate, 'id'>,
) {
  await requestAs(page, await createAccount(page), 'POST', '/reports', {
    data: {id: randomUUID(), ...report},
  });
}

export async function openModerationQueue(page: Page) {
  await page.getByRole('tab', {name: 'Contribute'}).click();
  await page.getByRole('button', {name: 'Moderation queue'}).click();
}
