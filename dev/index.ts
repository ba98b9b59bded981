import '@/theme/global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevApp } from './DevApp';
import { createFakeEnvironment } from './services/environment';
import { createPrefixedStorage } from './services/fakeStorage';

// One development build runs both entry points. The prefix keeps sample data out of real presets.
const environment = createFakeEnvironment({ storage: createPrefixedStorage(AsyncStorage, 'dev.') });

registerRootComponent(() => createElement(DevApp, { environment }));
