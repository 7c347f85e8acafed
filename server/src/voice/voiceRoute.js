import { Problem, found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import {
  COMMANDS,
  LONGEST_TRANSCRIPT,
  readIntent,
} from './intent/readIntent.js';
import { acceptRecordings, readRecording } from './recording.js';
import { transcribe } from './transcribe.js';

// whisper.cpp hears one recording at a time, and every tenant shares it.
const AT_ONCE_PER_TENANT = 4;

const voiceRequestSchema = is.object({
  id: is.uuid,
  tenantId: is.uuid,
  kioskId: is.uuid,
  transcript: is.string,
  intent: is.oneOf([...COMMANDS, 'unknown']),
  durationMin: is.orNull(is.integer),
  createdAt: is.time,
});

const readLanguage = async ({ db, caller }, speechUrl) => {
  const rows = await db.read(
    sql => sql`
      select voice_enabled, coalesce(language, default_language) as language
      from kiosks k join tenants t on t.id = k.tenant_id
      where k.id = ${caller.kioskId}`,
  );
  const { voiceEnabled, language } = found(rows, 'tablet');
  if (!speechUrl) {
    throw new Problem(409, 'voice_off', 'This server has no SPEECH_URL.');
  }
  if (!voiceEnabled) {
    throw new Problem(409, 'voice_off', 'Voice is off for this tablet.');
  }
  return language;
};

export const addVoiceRoute = async (
  app,
  { settings: { speechUrl }, clock },
) => {
  const waiting = new Set();

  const hear = async (request, recording) => {
    const own = [...waiting].filter(
      ({ tenant }) => tenant.id === request.tenant.id,
    );
    if (own.length >= AT_ONCE_PER_TENANT) {
      throw new Problem(
        429,
        'rate_limited',
        'Too many recordings are waiting to be heard.',
      );
    }
    waiting.add(request);
    try {
      return await transcribe(speechUrl, recording);
    } catch (err) {
      request.log.warn({ err: err.cause ?? err }, 'speech service failed');
      throw new Problem(
        502,
        'speech_failed',
        'The speech service gave no transcript. The server’s log says why.',
      );
    } finally {
      waiting.delete(request);
    }
  };

  await acceptRecordings(app);
  app.post('/voice', {
    config: { access: ['kiosk'] },
    schema: {
      tags: ['Voice'],
      summary: 'Turn a recording into a transcript and an intent',
      description: 'Nothing is booked, and the audio is not stored.',
      consumes: ['multipart/form-data'],
      body: is.object({ audio: { type: 'string', format: 'binary' } }),
      response: { 201: voiceRequestSchema },
    },
    // The body is a stream, which readRecording checks.
    validatorCompiler: () => () => true,
    async handler(request, reply) {
      const language = await readLanguage(request, speechUrl);
      const audio = await readRecording(request);
      const heard = await hear(request, { audio, language });
      const row = {
        kioskId: request.caller.kioskId,
        transcript: heard.slice(0, LONGEST_TRANSCRIPT),
        ...readIntent(heard, language),
        createdAt: new Date(clock.now()),
      };
      const [saved] = await request.db.transact(
        tx => tx`insert into voice_requests ${tx(row)} returning *`,
      );
      reply.code(201);
      return saved;
    },
  });
};
