// Runs a TypeScript file, installing the root packages first. It is JavaScript because nothing is installed yet.
import { pathToFileURL } from 'node:url';
import { install } from './install.mjs';

install('.', '--ignore-scripts');
const { register } = await import('tsx/esm/api');
register();
process.argv.splice(1, 1);
await import(pathToFileURL(process.argv[1]).href);
