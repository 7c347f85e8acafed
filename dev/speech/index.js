import { once } from 'node:events';
import { createServer } from 'node:http';
import { isInstalled, recognise } from './pocketsphinx.js';

/**
 * Stands in for whisper.cpp's server. It hears the phrase last given to
 * `setPhrase`; without one it runs pocketsphinx, or else hears silence.
 */
export const startSpeech = async ({ port = 0 } = {}) => {
  const recognises = await isInstalled();
  let phrase = '';

  const infer = async request => {
    const form = await new Response(request, {
      headers: request.headers,
    }).formData();
    const file = form.get('file');
    if (!(file instanceof Blob)) {
      throw new Error("no 'file' field in the request");
    }
    const heard = phrase || (recognises && (await recognise(file)));
    return { text: ` ${heard || '[BLANK_AUDIO]'}\n` };
  };

  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/inference') {
      response.writeHead(404).end(`File Not Found (${request.url})`);
      return;
    }
    // whisper.cpp 1.8 answers bad input with 200 too.
    const answer = await infer(request).catch(error => ({
      error: error.message,
    }));
    response
      .writeHead(200, { 'content-type': 'application/json' })
      .end(JSON.stringify(answer));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/inference`,
    recognises,
    setPhrase: text => {
      phrase = text?.trim() ?? '';
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
