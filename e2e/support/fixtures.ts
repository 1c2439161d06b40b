import {test as baseTest, expect} from '@playwright/test';

export const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,

  context: async ({context}, provideFixture) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', webError => {
      const {stack, message} = webError.error();
      uncaughtErrors.push(stack || message);
    });
    // A link that leaves the app opens an empty page: no test needs the internet.
    await context.route(/^https?:\/\/(?!(localhost|127\.0\.0\.1):)/, route =>
      route.fulfill({contentType: 'text/html', body: ''}),
    );

    await provideFixture(context);

    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
});
