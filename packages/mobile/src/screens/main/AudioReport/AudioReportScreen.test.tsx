import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { serveRoutes } from '../../../../test/drive/driveServer';
import { buildFreeway } from '../../../../test/drive/testRoutes';
import { createTestApp } from '../../../../test/renderApp';

const freeway = buildFreeway(10);
const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

describe('Audio Report', () => {
  it('offers a retry when nothing could be loaded, and then plays', async () => {
    const { platform, api, renderApp } = createTestApp();
    api.reply('GET /routes', { items: [freeway.route] });
    await renderApp();
    await pressButton('Listen');
    await screen.findByText('That didn’t load');

    serveRoutes(api, platform, [freeway]);
    await pressButton('Try again');

    await waitFor(() =>
      expect(platform.speaker.currentText).toMatch(/^Good morning/)
    );
  });

  it('stops speaking and restores the music when closed', async () => {
    const { platform, api, renderApp } = createTestApp();
    serveRoutes(api, platform, [freeway]);
    await renderApp();
    await pressButton('Listen');
    await waitFor(() => expect(platform.speaker.currentText).not.toBeNull());

    await pressButton('Close');

    await waitFor(() => expect(platform.audioPlayer.isDucking).toBe(false));
    expect(platform.speaker.currentText).toBeNull();
  });
});
