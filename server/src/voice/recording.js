import multipart from '@fastify/multipart';
import { Problem, invalid } from '../platform/problems.js';

const MAX_MEBIBYTES = 1;

export const acceptRecordings = app =>
  app.register(multipart, {
    limits: { fileSize: MAX_MEBIBYTES * 2 ** 20, files: 1, fields: 0 },
  });

/** The request's recording, which is only ever held in memory. */
export const readRecording = async request => {
  const malformed = invalid(
    'Send a multipart form whose one part is the file audio.',
  );
  let part;
  let audio;
  try {
    part = await request.file();
    audio = await part?.toBuffer();
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? new Problem(
          413,
          'too_large',
          `audio must be ${MAX_MEBIBYTES} MiB or less.`,
        )
      : malformed;
  }
  if (part?.fieldname !== 'audio' || audio.length === 0) {
    throw malformed;
  }
  return audio;
};
