import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Preview } from './Preview';

// A phone detaches its inactive tabs. A browser would lay out and paint all five by default.
enableScreens();
registerRootComponent(Preview);
