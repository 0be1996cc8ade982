import type { AppPlatform } from '@iep/domain';
import { Platform } from 'react-native';
import app from '../../app.json';

export const APP_VERSION = app.expo.version;

export const APP_PLATFORM = Platform.OS as AppPlatform;
