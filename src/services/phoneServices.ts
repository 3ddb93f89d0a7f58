import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { AppServices } from './appServices';
import { device } from './device';
import { backupFiles } from './files/backupFiles';
import { documents } from './files/documents';
import { HtmlView } from './HtmlView';
import { httpPublishApi } from './publishing/httpPublishApi';
import { createDurableStorage } from './storage';

export const phoneServices: AppServices = {
  storage: createDurableStorage(AsyncStorage),
  backupFiles,
  documents,
  device,
  publishApi: httpPublishApi,
  HtmlView,
  appVersion: Constants.expoConfig?.version ?? '',
  defaultResultsSiteUrl: process.env.EXPO_PUBLIC_RESULTS_SITE_URL ?? '',
};
