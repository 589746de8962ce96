import { registerRootComponent } from 'expo';

import { DeviceBuild } from './DeviceBuild';

registerRootComponent(DeviceBuild);
