import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { phoneServices } from '@/services/phoneServices';

import { browserServices } from './browser/browserServices';
import { withSampleEvents } from './samples/sampleStorage';

const platformServices = Platform.OS === 'web' ? browserServices : phoneServices;
const services = process.env.EXPO_PUBLIC_LOAD_SAMPLE_EVENTS
  ? { ...platformServices, storage: withSampleEvents(platformServices.storage) }
  : platformServices;

registerRootComponent(() => createElement(App, { services }));
