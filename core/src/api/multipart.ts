import { z } from 'zod';

import { BINARY_CONTENT_TYPE, binaryBodySchema } from './route';

export const MULTIPART_CONTENT_TYPE = 'multipart/form-data';

const namedFileSchema = z.object({ name: z.string(), bytes: binaryBodySchema });

export type NamedFile = z.infer<typeof namedFileSchema>;

/** A form with one part, `file`. */
export const multipartBodySchema = z.object({
  file: z
    .custom<NamedFile>((file) => namedFileSchema.safeParse(file).success, 'required')
    .meta({ type: 'string', format: 'binary' }),
});

/** `FormData` takes a file only as a `Blob`, which React Native cannot create from bytes. */
export function encodeMultipartBody({ name, bytes }: NamedFile) {
  const delimiter = `form-${Math.random().toString(36)}-${Math.random().toString(36)}`;
  const fileName = name.replace(/["\\\r\n]/g, ' ');
  const encoder = new TextEncoder();
  const header = encoder.encode(
    `--${delimiter}\r\n` +
      `Content-Disposition: form-data; name="file"; filename="${fileName}"\r\n` +
      `Content-Type: ${BINARY_CONTENT_TYPE}\r\n\r\n`,
  );
  const footer = encoder.encode(`\r\n--${delimiter}--\r\n`);

  const content = new Uint8Array(header.length + bytes.length + footer.length);
  content.set(header);
  content.set(bytes, header.length);
  content.set(footer, header.length + bytes.length);
  return { contentType: `${MULTIPART_CONTENT_TYPE}; boundary=${delimiter}`, content };
}
