import path from 'node:path';

import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas';

import { MOBILE_DIRECTORY } from './paths.cjs';

// The app's own font, so that drawn text does not depend on the system's fonts.
GlobalFonts.registerFromPath(path.join(MOBILE_DIRECTORY, 'assets/fonts/Outfit-Bold.ttf'), 'Outfit');

export { createCanvas, loadImage };
