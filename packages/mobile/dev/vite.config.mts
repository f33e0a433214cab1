// Builds the browser preview: index.html is the frame and control panel, and
// phone.html is the app alone.

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { Agent } from 'node:http';
import { createLogger, defineConfig, type Plugin } from 'vite';

const serverPort = process.env.PORT ?? '8080';
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);

// The `.web` extensions select the libraries' own browser files.
const sourceExtensions = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];

/** Without this transform `useAnimatedStyle` never updates. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /reanimated|gesture-handler|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Drops the stack trace that each closed socket and server restart prints. */
function createQuietLogger() {
  const logger = createLogger('warn');
  const logError = logger.error.bind(logger);
  logger.error = (message, options) => {
    if (!/proxy (socket )?error/.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

const listenOptions = {
  host: '127.0.0.1',
  port: previewPort,
  strictPort: true,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  customLogger: createQuietLogger(),
  plugins: [react(), transformWorklets()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  worker: { format: 'es' },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(
        page => `${import.meta.dirname}/${page}`
      ),
    },
  },
  server: {
    ...listenOptions,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${serverPort}`,
        ws: true,
        agent: new Agent({ keepAlive: true }),
        rewrite: path => path.slice('/api'.length),
      },
    },
  },
  preview: listenOptions,
}));
