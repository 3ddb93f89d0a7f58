import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { phoneServices } from '@/services/phoneServices';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: phoneServices }));
