import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeMapView, flushPromises } from '../../../../dev/fakes';
import {
  createFixSource,
  type DriveOptions,
  serveRoutes,
} from '../../../../test/drive/driveServer';
import {
  buildFreeway,
  buildIncident,
  buildPath,
} from '../../../../test/drive/testRoutes';
import { createTestApp } from '../../../../test/renderApp';
import { ReportButton } from '../../../components/report/ReportButton';
import { SegmentStrip } from '../../../components/SegmentStrip';
import { Touchable } from '../../../components/Touchable';

const freeway = buildFreeway(10);
const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function startDrive(carPath = freeway) {
  const { platform, api, renderApp } = createTestApp();
  platform.speaker.shouldAutoFinish = true;
  const server = serveRoutes(api, platform, [freeway]);
  api.reply('GET /roads/network', {
    coverage: { south: 33, west: -112.5, north: 34, east: -111.5 },
  });
  api.reply('GET /routes/*/community', {
    daily: { quarterHours: [] },
    ahead: [{ offsetMi: 0, drivers: 7, mph: 14 }],
    sections: [],
    reports: [],
    asOf: new Date(platform.clock.now()).toISOString(),
  });
  const emitFixes = createFixSource(platform, carPath);
  const driveFor = (seconds: number, options?: DriveOptions) =>
    act(() => emitFixes(seconds, options));
  await renderApp();
  await pressButton('Start drive');
  await screen.findByText('Finding your position');
  await driveFor(1);
  await screen.findByText('No reports ahead');
  const publishIncident = (
    ...parameters: Parameters<typeof server.publishIncident>
  ) =>
    act(async () => {
      server.publishIncident(...parameters);
      await flushPromises();
    });
  return { platform, api, driveFor, publishIncident };
}

describe('Drive', () => {
  it('renders only the camera for a fix that changes nothing else', async () => {
    const { driveFor } = await startDrive();
    await driveFor(2, { mph: 20 });
    const listProps = () => [
      screen.UNSAFE_getByType(ReportButton).props,
      screen.getByText('No reports ahead').props,
      screen.getByLabelText('Speed: 20 mph').props,
      screen.UNSAFE_getByType(FakeMapView).props.lines,
      screen.UNSAFE_getByType(FakeMapView).props.markers,
      ...screen.UNSAFE_getAllByType(SegmentStrip).map(strip => strip.props),
      ...screen.UNSAFE_getAllByType(Touchable).map(button => button.props),
    ];
    const previousProps = listProps();
    const previousCamera = screen.UNSAFE_getByType(FakeMapView).props.camera;

    await driveFor(1, { mph: 20 });

    expect(screen.UNSAFE_getByType(FakeMapView).props.camera).not.toEqual(
      previousCamera
    );
    expect(
      listProps().filter((props, index) => props !== previousProps[index])
    ).toHaveLength(0);
  });

  it('shows a banner for each of two incidents while muted', async () => {
    const { platform, publishIncident } = await startDrive();
    fireEvent.press(screen.getByRole('switch', { name: 'Mute audio' }));
    await publishIncident(buildIncident(freeway, 1.12));
    await publishIncident(buildIncident(freeway, 1.62, { type: 'police' }));
    expect(screen.getByTestId('alert-banner')).toHaveTextContent(
      /1\.1 miCrash ahead.*Then police1\.6 mi/
    );
    expect(platform.speaker.spokenTexts).toEqual([]);
  });

  it('sends "Gone" for an incident that was just passed', async () => {
    const { api, driveFor, publishIncident } = await startDrive();
    api.reply('PUT /incidents/*/vote');
    await publishIncident(buildIncident(freeway, 0.06));
    await driveFor(4);
    await pressButton('Gone');
    await driveFor(1);
    expect(api.listRequests('PUT /incidents/incident-0.06/vote')).toMatchObject(
      [{ body: { vote: 'gone' } }]
    );
    expect(screen.queryByText('Still there?')).toBeNull();
  });

  it('shows the drivers ahead and their speed', async () => {
    await startDrive();
    expect(
      await screen.findByText('7 drivers ahead · slowing to 14 mph')
    ).toBeOnTheScreen();
  });

  it('reads "Fewer than 3" on a mile without a count of drivers ahead', async () => {
    const { driveFor } = await startDrive();
    await driveFor(65);
    expect(screen.getByText('Fewer than 3 drivers ahead')).toBeOnTheScreen();
  });

  it('locks the note when the car moves although its reported speed is 0', async () => {
    const { driveFor } = await startDrive();
    await driveFor(3, { fix: { speedMps: 0 } });
    await pressButton('Report');
    expect(
      await screen.findByText('Notes are off while you’re moving')
    ).toBeOnTheScreen();
  });

  it('asks before ending a drive while moving', async () => {
    await startDrive();
    await pressButton('End');
    await pressButton('End drive');
    expect(await screen.findByText('Under a minute')).toBeOnTheScreen();
  });

  it('says aloud that a queued report was dropped', async () => {
    const { api, driveFor, platform } = await startDrive();
    api.isReachable = false;
    await pressButton('Report');
    await pressButton('Crash');
    await driveFor(1);

    api.refuse('POST /reports', 422, 'report_too_old');
    api.isReachable = true;
    await driveFor(11);

    expect(platform.speaker.spokenTexts.at(-1)).toBe(
      'Your crash report wasn’t sent.'
    );
  });

  it('refuses a report outside the coverage area', async () => {
    const { driveFor } = await startDrive();
    await driveFor(9, { fix: { lat: 32.2, lng: -111 } });
    await screen.findByRole('heading', { name: 'Outside coverage area' });
    await pressButton('Report');
    expect(screen.queryByText('What do you see?')).toBeNull();
  });

  it('draws a way back, and asks the server for it', async () => {
    const { api, driveFor } = await startDrive(
      buildPath([{ to: [0, 0.1] }, { to: [2, 0.1] }])
    );
    api.reply('POST /routes/suggest', {
      geometry: buildFreeway(1).route.geometry,
    });
    await driveFor(15);
    await pressButton('Show the way back');
    await screen.findByRole('button', { name: 'Re-center' });
    expect(
      screen.UNSAFE_getByType(FakeMapView).props.lines.at(-1)
    ).toMatchObject({
      id: 'suggestion',
      points: buildFreeway(1).line.points,
    });
  });

  it('offers the settings when the location permission is withdrawn', async () => {
    const { platform } = await startDrive();
    platform.location.permission = 'denied';
    await act(async () => platform.appLifecycle.setForeground(true));
    await pressButton('Open settings');
    expect(platform.location.openSettingsCount).toBe(1);
  });
});
