import { createPlaywrightConfig } from './support/createPlaywrightConfig.js';

export default createPlaywrightConfig({
  testDir: './screenshots',
  testMatch: '*.js',
  reporter: [['list'], ['./support/ContactSheetReporter.js']],
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'light', use: { colorScheme: 'light' } },
    {
      name: 'narrow',
      grep: /@layout/,
      use: { colorScheme: 'dark', viewport: { width: 320, height: 693 }, hasLongNames: true },
    },
    { name: 'large-text', grep: /@layout/, use: { colorScheme: 'light', fontScale: 2 } },
  ],
});
