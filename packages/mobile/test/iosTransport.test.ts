// Runs the Xcode build phase that decides on cleartext traffic, with a stand-in for `plutil`.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const iosDirectory = path.resolve(__dirname, '../ios');

/** `stdout` lists the arguments of each `plutil` call. */
function runBuildPhase(configuration: string, apiUrl: string) {
  const script = 'plutil() { echo "$@"; }; . ./configure-transport.sh';
  return spawnSync('sh', ['-c', script], {
    cwd: iosDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      COVEY_API_URL: apiUrl,
      TARGET_BUILD_DIR: 'build',
      INFOPLIST_PATH: 'Info.plist',
    },
  });
}

it('gives a release build no exception to App Transport Security', () => {
  expect(
    readFileSync(path.join(iosDirectory, 'Covey/Info.plist'), 'utf8')
  ).not.toContain('NSAppTransportSecurity');
  expect(runBuildPhase('Release', 'https://api.covey.test')).toMatchObject({
    status: 0,
    stdout: '',
  });
});

it.each(['http://api.covey.test', ''])(
  'fails a release build with the server address "%s"',
  apiUrl => {
    expect(runBuildPhase('Release', apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('COVEY_API_URL must be an https://'),
    });
  }
);

it('lets a debug build reach local addresses in cleartext', () => {
  expect(runBuildPhase('Debug', 'http://localhost:8080')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(
      '{"NSAllowsLocalNetworking":true} build/Info.plist'
    ),
  });
});
