import {transformAsync} from '@babel/core';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import type {Plugin as PostcssPlugin} from 'postcss';
import tailwindcss from 'tailwindcss';
import {
  type CommonServerOptions,
  type Connect,
  type InlineConfig,
  type Plugin,
  withFilter,
} from 'vite';
import {rnw} from 'vite-plugin-rnw';

import {MAP_DATA_PATH} from '../map/tileSchema';
import {API_PATH} from '../previewUrls';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PREVIEW_PAGE = 'dev/index.html';

/** For code that uses Reanimated, whose hooks otherwise never see a value change. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /from ['"]react-native-reanimated['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

/**
 * Two of vite-plugin-rnw's transforms parse every dependency, which slows the
 * first start. Only React Native packages need them.
 */
function createReactNativePlugins() {
  return withFilter(rnw({jsxImportSource: 'nativewind'}), {
    pluginNamePattern: ['treat-js-files-as-jsx', 'vite-plugin-commonjs'],
    transform: {id: /node_modules\/(react-native-(?!web\/)|@shopify\/)/},
  });
}

/**
 * On the web, Paper gives a hovered control an inline background. A phone has
 * no hover, so Tailwind's `bg-*` classes must keep priority.
 */
const backgroundPriorityPlugin: PostcssPlugin = {
  postcssPlugin: 'background-priority',
  Rule(rule) {
    if (/[.:]bg-/.test(rule.selector)) {
      rule.walkDecls('background-color', declaration => {
        declaration.important = true;
      });
    }
  },
};

function servePreviewAtRoot({middlewares}: {middlewares: Connect.Server}) {
  middlewares.use((request, _response, next) => {
    request.url = request.url?.replace(/^\/(?=\?|$)/, `/${PREVIEW_PAGE}`);
    next();
  });
}

const previewPlugin: Plugin = {
  name: 'preview',
  // vite-plugin-rnw defines `global` as `window`, which a worker does not have.
  config: () => ({define: {global: 'globalThis'}}),
  configureServer: servePreviewAtRoot,
  configurePreviewServer: servePreviewAtRoot,
};

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: ROOT_DIRECTORY,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    envDir: false,
    plugins: [createReactNativePlugins(), workletsPlugin, previewPlugin],
    resolve: {alias: {'@': path.join(ROOT_DIRECTORY, 'src')}},
    css: {
      postcss: {
        plugins: [
          tailwindcss(path.join(ROOT_DIRECTORY, 'tailwind.config.js')),
          backgroundPriorityPlugin,
        ],
      },
    },
    optimizeDeps: {
      entries: [PREVIEW_PAGE],
      rolldownOptions: {plugins: [workletsPlugin]},
    },
  };
}

/** Returns the options to listen on `port` and to proxy to `serverUrl`. */
export function createHttpOptions(
  port: number,
  serverUrl: string,
): CommonServerOptions {
  return {
    port,
    strictPort: true,
    proxy: {
      [`${API_PATH}/`]: {
        target: serverUrl,
        rewrite: url => url.slice(API_PATH.length),
      },
      // The Host header is kept, so the server's image URLs lead back here.
      '/media/': {target: serverUrl},
      [`${MAP_DATA_PATH}/`]: {target: serverUrl},
    },
  };
}
