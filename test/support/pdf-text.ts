import { extractText } from 'unpdf';

/** The text of each page, with every run of white space as one space. */
export async function readPdfPages(pdf: ArrayBuffer | Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
