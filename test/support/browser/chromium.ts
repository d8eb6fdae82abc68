import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { readEnvironment } from '../../../dev/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // For each browser context, these start renderers that no test uses: over a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last `--disable-features`, so the rest repeats Playwright's own.
  // These send requests in the background.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

/** Playwright itself switches off background networking, component updates and sync. */
export const CHROMIUM_ARGS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-quic',
  // MapLibre needs WebGL, which SwiftShader provides in software.
  '--disable-gpu',
  '--enable-unsafe-swiftshader',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = readEnvironment();
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const executablePath = PATH.split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}
