// The moderator's screens and the suspended notice.

import type { Schemas } from '../src/services/schemas';
import { expect, HOME, test, type TestUser, WORK } from './support';
import {
  addFlags,
  confirmDialog,
  getCaseCard,
  openModeration,
} from './support/accountSteps';
import { getButton, getRouteCard } from './support/routeSteps';

const FOUR_FLAGS: Schemas['FlagReason'][] = [
  'spam',
  'spam',
  'spam',
  'inaccurate',
];

async function reportCrash(reporter: TestUser) {
  return reporter.reportIncident(await reporter.suggestPath([HOME, WORK]), 12, {
    note: 'Left lane',
  });
}

async function listIncidentIds(user: TestUser) {
  const { items } = await user.call<Schemas['IncidentList']>(
    'GET',
    '/incidents'
  );
  return items.map(incident => incident.id);
}

test('acceptance check 12: five flags hide a report from drivers and queue it for moderation', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const incident = await reportCrash(await backend.createUser());
  await addFlags(backend, incident, FOUR_FLAGS);
  await user.createRoute();
  await phone.openApp(user);
  await getRouteCard(page, 'Commute').click();
  const incidentRow = getButton(page, /^Crash · /);
  await incidentRow.click();

  await getButton(page, 'Flag').click();
  await getButton(page, /^Spam/).click();

  await expect(
    page.getByText('Flagged. A moderator will take a look.')
  ).toBeVisible();
  expect(await listIncidentIds(user)).not.toContain(incident.id);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Alternates')).toBeVisible();
  await expect(incidentRow).toBeHidden();

  await openModeration(page, phone, backend);
  await expect(getCaseCard(page, incident)).toContainText('Hidden');
  await expect(getCaseCard(page, incident)).toContainText('5 flags');
});

test('keeping a hidden report shows it to drivers again', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const incident = await reportCrash(user);
  await addFlags(backend, incident, [...FOUR_FLAGS, 'other']);
  await openModeration(page, phone, backend);

  await getCaseCard(page, incident)
    .getByRole('button', { name: 'Keep' })
    .click();

  await expect(getCaseCard(page, incident)).toBeHidden();
  expect(await listIncidentIds(user)).toContain(incident.id);
});

test('removing a report from its evidence costs trust and is logged', async ({
  page,
  phone,
  backend,
  user,
}) => {
  await user.call('PATCH', '/me', { displayName: 'Reporter' });
  const incident = await reportCrash(user);
  await addFlags(backend, incident, FOUR_FLAGS);
  await openModeration(page, phone, backend);
  await getCaseCard(page, incident).getByText('Evidence').click();
  await expect(page.getByLabel('Spam: 3')).toBeVisible();

  await getButton(page, 'Remove').click();
  await confirmDialog(page, 'Remove report');

  await page.getByRole('radio', { name: 'Log' }).click();
  await expect(
    page.getByText('Removed crash report from Reporter').first()
  ).toBeVisible();
  expect(await user.call('GET', '/me')).toMatchObject({ trust: 45 });
});

test('clearing a report ends it without a penalty', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const incident = await reportCrash(user);
  await addFlags(backend, incident, ['inaccurate']);
  await openModeration(page, phone, backend);
  await getCaseCard(page, incident).getByText('Evidence').click();

  await getButton(page, 'Clear without penalty').click();
  await confirmDialog(page, 'Clear report');

  await expect.poll(() => listIncidentIds(user)).not.toContain(incident.id);
  expect(await user.call('GET', '/me')).toMatchObject({ trust: 50 });
});

test('a suspended user sees a notice until a moderator reinstates them', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const incident = await reportCrash(user);
  await addFlags(backend, incident, ['offensive']);
  await openModeration(page, phone, backend);
  await getCaseCard(page, incident).getByText('Evidence').click();
  await getButton(page, 'Suspend user').click();
  await confirmDialog(page, 'Suspend');
  await expect(getButton(page, 'Reinstate user')).toBeVisible();

  await phone.openApp(user);
  await expect(page.getByText('Your account is suspended')).toBeVisible();

  await openModeration(page, phone, backend);
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await page
    .getByTestId(`reporter-${user.id}`)
    .getByRole('button', { name: 'Reinstate user' })
    .click();
  await expect
    .poll(() => user.call('GET', '/me'))
    .toMatchObject({ suspended: false });
});
