// Makes the release bundles for both phones and compiles them with Hermes, which needs no platform SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { fileURLToPath } from 'node:url';

const app = path.dirname(path.dirname(fileURLToPath(import.meta.url)));
const out = path.join(app, 'build');
const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const hermesc = path.join(app, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);

// Hermes publishes its Linux compiler for x64 only.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

const run = (program, args) => execFileSync(program, args, { cwd: app, stdio: ['ignore', 2, 2] });

mkdirSync(out, { recursive: true });
for (const platform of ['ios', 'android']) {
  const script = path.join(out, `${platform}.js`);
  const bytecode = path.join(out, `${platform}.hbc`);
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  run(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options, '--bundle-output', script]);
  if (canCompile) run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  const megabytes = (statSync(canCompile ? bytecode : script).size / 1e6).toFixed(1);
  process.stderr.write(
    `${platform}: ${megabytes} MB ${canCompile ? 'of Hermes bytecode' : 'bundled, but not compiled: no hermesc for this processor'}\n`,
  );
}
