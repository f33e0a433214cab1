// The moderator's screens.

import { HOME, test, WORK } from '../support';
import {
  addFlags,
  confirmDialog,
  getCaseCard,
  openModeration,
} from '../support/accountSteps';
import { expandSheet, getButton } from '../support/routeSteps';

test('moderation', async ({ page, phone, backend, user }) => {
  const path = await user.suggestPath([HOME, WORK]);
  const disputed = await user.reportIncident(path, 6, {
    type: 'debris',
    note: 'Ladder in the right lane',
    ageSeconds: 400,
  });
  for (const vote of ['still', 'still', 'gone', 'gone', 'gone']) {
    await (
      await backend.createUser()
    ).call('PUT', `/incidents/${disputed.id}/vote`, { vote });
  }
  const flagged = await user.reportIncident(path, 13, {
    note: 'Cheap tires today only, call now',
  });
  await addFlags(backend, flagged, [
    'spam',
    'spam',
    'spam',
    'inaccurate',
    'other',
  ]);

  await openModeration(page, phone, backend);
  await getCaseCard(page, flagged).waitFor();
  await phone.takeScreenshots('moderation-queue');

  await getCaseCard(page, flagged).getByText('Evidence').click();
  await getButton(page, 'Clear without penalty').waitFor();
  await phone.takeScreenshots('moderation-case');

  await expandSheet(page, page.getByText('Flagged as'));
  await phone.takeScreenshots('moderation-case-reporter');

  // A change of screen size lowers the sheet again.
  await expandSheet(page, page.getByText('Flagged as'));
  await getButton(page, 'Suspend user').click();
  await phone.takeScreenshots('moderation-suspend');
  await confirmDialog(page, 'Suspend');
  await getButton(page, 'Remove').click();
  await confirmDialog(page, 'Remove report');
  await getCaseCard(page, disputed)
    .getByRole('button', { name: 'Keep' })
    .click();
  await page.getByText('Report kept').waitFor({ state: 'visible' });
  await page.getByText('Report kept').waitFor({ state: 'hidden' });
  await phone.takeScreenshots('moderation-queue-done');

  await page.getByRole('radio', { name: 'Suspended' }).click();
  await page.getByTestId(`reporter-${user.id}`).waitFor();
  await phone.takeScreenshots('moderation-suspended');

  await page.getByRole('radio', { name: 'Log' }).click();
  await page
    .getByText(/^Kept debris report/)
    .first()
    .waitFor();
  await phone.takeScreenshots('moderation-log');

  await phone.setOffline(true);
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await phone.takeScreenshots('moderation-offline');
});
