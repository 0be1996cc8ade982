#!/usr/bin/env node
import { register } from 'tsx/esm/api';

register();
await import('../apps/server/src/commands/main.ts');
