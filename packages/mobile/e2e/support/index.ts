// The fixtures of the Playwright tests and screenshots.

import { test as base } from '@playwright/test';
import { Backend } from './Backend';
import { Car } from './Car';
import { collectConsoleProblems } from './consoleProblems';
import { Phone } from './Phone';
import type { TestUser } from './TestUser';

export { expect } from '@playwright/test';
export * from './places';
export type { Backend, Car, Phone, TestUser };

interface Fixtures {
  backend: Backend;
  /** A new onboarded driver with sharing on and no routes. */
  user: TestUser;
  phone: Phone;
  car: Car;
}

export const test = base.extend<Fixtures>({
  backend: [
    async ({ request }, provide) => {
      const backend = new Backend(request);
      await backend.skipToNextTuesdayMorning();
      await provide(backend);
    },
    { auto: true },
  ],
  user: async ({ backend }, provide) => provide(await backend.createUser()),
  page: async ({ page }, provide) => {
    const problems = collectConsoleProblems(page);
    await provide(page);
    base.expect(problems, 'console errors and warnings').toEqual([]);
  },
  phone: ({ page }, provide) => provide(new Phone(page)),
  car: ({ page }, provide) => provide(new Car(page)),
});
