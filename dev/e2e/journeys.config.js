import { createPlaywrightConfig } from './support/createPlaywrightConfig.js';

export default createPlaywrightConfig({ testDir: './journeys' });
