import type { ComponentType } from 'react';

const routes = require.context('../../app', true, /\.tsx$/);

export const screenAt = (route: string) => routes<{ default: ComponentType }>(route).default;
