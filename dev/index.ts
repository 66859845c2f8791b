import { registerRootComponent } from 'expo';

import { PreviewApp } from './PreviewApp';
import { listenForFontScale } from './standIns/fontScale';

listenForFontScale();
registerRootComponent(PreviewApp);
