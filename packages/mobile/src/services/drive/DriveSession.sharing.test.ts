import { freeway, startDrive } from '../../../test/drive/driveApp';
import { buildIncident } from '../../../test/drive/testRoutes';
import { buildUser } from '../../../test/fixtures';
import { getCurrentUserQuery } from '../currentUser';

it.each([
  ['sharing is on', {}, 1],
  ['sharing is off', { sharingEnabled: false }, 0],
  ['the user is suspended', { suspended: true }, 0],
])(
  'when %s sends that many probes and acknowledgements',
  async (_name, user, expected) => {
    const app = await startDrive(user);
    app.publishIncident(buildIncident(freeway, 1.1));
    await app.driveFor(35);
    expect(app.socketServer.probes).toHaveLength(expected);
    expect(app.fakeApi.listRequests('POST /incidents/*/alerts')).toHaveLength(
      expected
    );
  }
);

it('follows a change of the sharing setting', async () => {
  const app = await startDrive();
  const { api, queryClient } = app.session;
  await app.driveFor(20);
  queryClient.setQueryData(
    getCurrentUserQuery(api).queryKey,
    buildUser({ sharingEnabled: false })
  );
  await app.driveFor(60);
  expect(app.socketServer.probes).toEqual([]);
});
