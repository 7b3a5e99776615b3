import './src/platform/noEval';
import './src/platform/appFiles';
import './src/platform/timeZones';

import { registerRootComponent } from 'expo';

import { App } from './src/App';

registerRootComponent(App);
