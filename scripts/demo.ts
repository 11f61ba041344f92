import { runDemo } from '../apps/server/src/demo';
import { build } from './build';

await runDemo(build);
