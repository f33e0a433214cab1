// Generates the Go and TypeScript API code from the OpenAPI file.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

interface Fragment {
  paths?: object;
  components?: { schemas?: object };
}

const fragmentDirectory = 'packages/server/api/fragments';
const readFragment = (name: string) =>
  parse(readFileSync(`${fragmentDirectory}/${name}`, 'utf8')) as Fragment;

const contract = readFragment('common.yaml');
for (const name of readdirSync(fragmentDirectory)) {
  const fragment = readFragment(name);
  contract.paths = { ...contract.paths, ...fragment.paths };
  contract.components = {
    ...contract.components,
    schemas: {
      ...contract.components?.schemas,
      ...fragment.components?.schemas,
    },
  };
}
writeFileSync('packages/server/api/openapi.yaml', stringify(contract));

for (const config of ['models', 'server']) {
  execFileSync(
    'go',
    [
      'tool',
      'oapi-codegen',
      '-config',
      `api/${config}.config.yaml`,
      'api/openapi.yaml',
    ],
    { cwd: 'packages/server', stdio: 'inherit' }
  );
}
execFileSync(
  'npx',
  [
    'openapi-typescript',
    'packages/server/api/openapi.yaml',
    '--default-non-nullable=false',
    '-o',
    'packages/mobile/src/services/api.gen.ts',
  ],
  { stdio: ['ignore', 'ignore', 'inherit'] }
);
