import { runServer } from '../apps/server/src/serve';
import { build } from './build';

await runServer(build);
