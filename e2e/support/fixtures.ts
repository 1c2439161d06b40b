import {test as baseTest, expect} from '@playwright/test';

import {listPersonalData} from './personalData';
import {runServers, type Servers} from './servers';

const SERVER_START_TIMEOUT_MS = 300_000;

export const test = baseTest.extend<object, {servers: Servers}>({
  servers: [
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    ({}, provideFixture, {workerIndex}) =>
      runServers(provideFixture, workerIndex),
    {scope: 'worker', timeout: SERVER_START_TIMEOUT_MS},
  ],

  baseURL: async ({servers}, provideFixture) => {
    await provideFixture(servers.previewUrl);

    const logLines = servers.apiLogLines.splice(0);
    expect(listPersonalData(logLines), 'personal data in the API log').toEqual(
      [],
    );
  },

  context: async ({context}, provideFixture) => {
    const uncaughtErrors: string[] = [];
    const consoleLines: string[] = [];
    context.on('weberror', webError => {
      const {stack, message} = webError.error();
      uncaughtErrors.push(stack || message);
    });
    context.on('console', message => consoleLines.push(message.text()));
    // A link that leaves the app opens an empty page: no test needs the internet.
    await context.route(/^https?:\/\/(?!(localhost|127\.0\.0\.1):)/, route =>
      route.fulfill({contentType: 'text/html', body: ''}),
    );

    await provideFixture(context);

    expect(uncaughtErrors, 'uncaught errors and crash reports').toEqual([]);
    expect(
      listPersonalData(consoleLines),
      'personal data in the console',
    ).toEqual([]);
  },
});
