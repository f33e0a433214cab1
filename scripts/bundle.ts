// Checks the phone builds as far as is possible without Xcode or the Android
// SDK: autolinking, codegen, release bundles and Hermes bytecode.

import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const rootDirectory = path.resolve(__dirname, '..');
const mobileDirectory = path.join(rootDirectory, 'packages/mobile');
const outputDirectory = path.join(rootDirectory, 'build/bundle');
const nodeModules = path.join(rootDirectory, 'node_modules');

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** Paths, from the repository root, that only the preview and tests may use. */
const FORBIDDEN_SOURCE =
  /^packages\/mobile\/(dev|test|e2e)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

/** Its presence shows that the source map's paths have the assumed form. */
const REQUIRED_SOURCE = 'packages/mobile/src/platform/native/index.ts';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runReactNative(command: string, options: Record<string, string> = {}) {
  const cliPath = path.join(nodeModules, 'react-native/cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(process.execPath, [cliPath, command, ...flags], {
    cwd: mobileDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNative('config')) as AutolinkingConfig;
  const modules = Object.entries(config.dependencies);
  for (const [name, { platforms }] of modules) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform) {
      throw new Error(`${name} does not link on ${missingPlatform}`);
    }
  }
  console.log(`autolinking: ${modules.length} modules link on both platforms`);
}

function checkCodegen(): void {
  const outputPath = path.join(outputDirectory, 'codegen');
  runReactNative('codegen', { platform: 'all', outputPath });
  const headerPath = path.join(
    outputPath,
    'build/generated/ios/ReactCodegen/CoveySpecs/CoveySpecs.h'
  );
  if (!existsSync(headerPath)) {
    throw new Error(`codegen did not write ${headerPath}`);
  }
  console.log('codegen: all specifications are valid');
}

function checkSources(platform: Platform, sourceMapPath: string): number {
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const sources = sourceMap.sources.map(source =>
    path.relative(rootDirectory, source).replaceAll(path.sep, '/')
  );
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${REQUIRED_SOURCE}`);
  }
  const forbidden = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbidden.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbidden.join(', ')}`);
  }
  return sources.length;
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc is not available for ${process.platform}`);
  }
  execFileSync(
    path.join(nodeModules, 'hermes-compiler/hermesc', hermescPath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' }
  );
}

function buildBundle(platform: Platform): void {
  const basePath = path.join(outputDirectory, platform);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${basePath}.js`,
    'sourcemap-output': `${basePath}.map`,
    'assets-dest': basePath,
  });
  const moduleCount = checkSources(platform, `${basePath}.map`);
  compileBytecode(`${basePath}.js`, `${basePath}.hbc`);
  const sizeMb = (statSync(`${basePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${moduleCount} modules, none from the preview or tests; ${sizeMb} MB of bytecode`
  );
}

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(buildBundle);
