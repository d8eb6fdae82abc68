import type { Upload } from '@farm/core/api/route';
import multipart from '@fastify/multipart';
import { errorCodes, type FastifyInstance, type FastifyRequest, type RouteOptions } from 'fastify';

import { createInvalidInputError } from './problem-error';

declare module 'fastify' {
  interface FastifyContextConfig {
    tooLargeCode?: Upload['tooLargeCode'];
  }
}

/** Allowance for a form's delimiters, part headers and text fields. */
const MAX_FORM_OVERHEAD_BYTES = 16 * 1024;
const MAX_FORM_PARTS = 10;

/** The route has a scope of its own, whose only body parser is that of the upload. */
export function registerUploadRoute(
  server: FastifyInstance,
  options: RouteOptions,
  { maxBytes, tooLargeCode, isMultipart }: Upload,
): void {
  server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    if (isMultipart) {
      await scope.register(multipart, {
        limits: { fileSize: maxBytes, fieldSize: MAX_FORM_OVERHEAD_BYTES, parts: MAX_FORM_PARTS },
        throwFileSizeLimit: false,
      });
      scope.addHook('preValidation', readMultipartBody);
    } else {
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
        onParsed(null, body),
      );
    }
    scope.route({ ...options, bodyLimit: maxBytes, config: { tooLargeCode } });
  });
}

async function readMultipartBody(request: FastifyRequest): Promise<void> {
  // The plugin ignores Content-Length, and would receive the whole file before refusing it.
  const maxFormBytes = request.routeOptions.bodyLimit + MAX_FORM_OVERHEAD_BYTES;
  if (Number(request.headers['content-length']) > maxFormBytes) {
    throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  }
  const { part, bytes } = await readFirstFile(request);
  if (part?.file.truncated) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  // A binary part may come with no file name.
  const name = part?.filename ?? '';
  request.body = part ? { [part.fieldname]: { name, bytes } } : {};
}

async function readFirstFile(request: FastifyRequest) {
  try {
    const part = await request.file();
    return { part, bytes: await part?.toBuffer() };
  } catch {
    throw createInvalidInputError([{ path: '', message: 'Not a complete multipart form' }]);
  }
}
