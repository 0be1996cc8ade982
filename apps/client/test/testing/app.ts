import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';

/** Starts the whole app. `unmount` on the result quits it and keeps what it stored. */
export const launchApp = (initialUrl = '/') => renderRouter(join(__dirname, '../../src/app'), { initialUrl });
