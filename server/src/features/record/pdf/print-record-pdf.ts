import { createRequire } from 'node:module';

import pdfmake from 'pdfmake';

import { buildDocument } from './build-document';
import { BODY_FONT, TITLE_FONT } from './pdf-theme';
import type { RecordPdfInput } from './record-pdf-input';

const require = createRequire(import.meta.url);

const fontPaths = {
  medium: require.resolve('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'),
  semiBold: require.resolve('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'),
  condensed:
    require.resolve('@expo-google-fonts/barlow-semi-condensed/700Bold/BarlowSemiCondensed_700Bold.ttf'),
};

pdfmake.setFonts({
  [BODY_FONT]: { normal: fontPaths.medium, bold: fontPaths.semiBold },
  [TITLE_FONT]: { normal: fontPaths.condensed },
});
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fontPaths).includes(path));

/** Blocks its thread. The server calls it as a thread task. */
export function printRecordPdf(input: RecordPdfInput): Promise<Uint8Array> {
  return pdfmake.createPdf(buildDocument(input)).getBuffer();
}
