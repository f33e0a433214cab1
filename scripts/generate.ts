// Generates the Go and TypeScript API code from the OpenAPI file. With --check,
// it fails when that changed a generated file.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import openapiTypeScript, {
  astToString,
  COMMENT_HEADER,
} from 'openapi-typescript';

const SERVER_DIRECTORY = 'packages/server';
const TYPESCRIPT_PATH = 'packages/mobile/src/services/api.gen.ts';
const GENERATED_PATHS = [
  `${SERVER_DIRECTORY}/internal/api/api.gen.go`,
  `${SERVER_DIRECTORY}/internal/httpapi/server.gen.go`,
  TYPESCRIPT_PATH,
];

function readGeneratedFiles(): string[] {
  return GENERATED_PATHS.map(path =>
    existsSync(path) ? readFileSync(path, 'utf8') : ''
  );
}

async function generateCode(): Promise<void> {
  const previousContents = readGeneratedFiles();

  for (const name of ['models', 'server']) {
    execFileSync(
      'go',
      [
        'tool',
        'oapi-codegen',
        '-config',
        `api/${name}.config.yaml`,
        'api/openapi.yaml',
      ],
      {
        cwd: SERVER_DIRECTORY,
        stdio: 'inherit',
        env: { ...process.env, CGO_ENABLED: '0' },
      }
    );
  }
  const declarations = await openapiTypeScript(
    pathToFileURL(`${SERVER_DIRECTORY}/api/openapi.yaml`),
    { defaultNonNullable: false }
  );
  writeFileSync(TYPESCRIPT_PATH, COMMENT_HEADER + astToString(declarations));

  const contents = readGeneratedFiles();
  const changedPaths = GENERATED_PATHS.filter(
    (_, index) => contents[index] !== previousContents[index]
  );
  if (process.argv.includes('--check') && changedPaths.length > 0) {
    console.error(
      `Generated files were out of date: ${changedPaths.join(', ')}`
    );
    process.exitCode = 1;
  }
}

void generateCode();
