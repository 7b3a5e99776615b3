import './src/platform/escapeKey';
import './src/platform/noEval';
import './src/platform/plurals';
import './src/platform/serviceWorker';
import './src/platform/timeZones';

import { registerRootComponent } from 'expo';

import { App } from './src/App';

registerRootComponent(App);
