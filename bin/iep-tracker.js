#!/usr/bin/env node
import { pathToFileURL } from 'node:url';
import { builtCommand } from '../scripts/build-command.js';

await import(pathToFileURL(await builtCommand()).href);
