#!/usr/bin/env node
import { runServer } from './serve';

await runServer();
