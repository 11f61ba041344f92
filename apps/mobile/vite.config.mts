import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const MAY_HOLD_WORKLETS = /(mobile\/src|react-native-(reanimated|gesture-handler|worklets))\/.*\.[jt]sx?$/;
const USES_WORKLETS = /['"]worklet['"]|useAnimatedStyle|useDerivedValue|usePanGesture|useAnimatedReaction/;

/** Reanimated finds what an animated style depends on through its Babel plugin, which Vite does not run. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: MAY_HOLD_WORKLETS, code: USES_WORKLETS },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: here('.'),
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

/** Emits the service worker with the list of files that it must keep. Fonts are kept as they are used. */
function serviceWorker(): Plugin {
  return {
    name: 'service-worker',
    enforce: 'post',
    generateBundle(_options, bundle) {
      const files = Object.keys(bundle).filter(name => /\.(js|css|svg)$/.test(name));
      const list = JSON.stringify(['/', ...files.map(name => `/${name}`)]);
      const version = createHash('sha256').update(list).digest('hex').slice(0, 12);
      const constants = `const SHELL_FILES = ${list};\nconst SHELL_VERSION = '${version}';\n`;
      const source = constants + readFileSync(here('web/serviceWorker.js'), 'utf8');
      this.emitFile({ type: 'asset', fileName: 'sw.js', source });
    },
  };
}

export default defineConfig({
  root: here('.'),
  plugins: [worklets(), rnw({ jsxImportSource: 'nativewind' }), serviceWorker()],
  resolve: { alias: { '@core': here('../../core') }, dedupe: ['zod'] },
  optimizeDeps: { rolldownOptions: { plugins: [worklets()] } },
  build: {
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: { checks: { pluginTimings: false } },
  },
  server: {
    fs: { allow: [here('.'), here('../../core')] },
    proxy: { '/v1': process.env.API_URL ?? 'http://127.0.0.1:3000' },
  },
});
