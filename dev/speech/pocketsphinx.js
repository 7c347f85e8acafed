import { execFile } from 'node:child_process';
import { access, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { buildPhraseModel, toTranscript } from './phraseModel.js';

const PRONUNCIATIONS = '/usr/share/pocketsphinx/model/en-us/cmudict-en-us.dict';
const CONVERT =
  'ffmpeg -v error -i recording -ar 16000 -ac 1 -f s16le audio.raw';
const DECODE = `pocketsphinx_continuous -infile audio.raw -dict phrases.dict -lm phrases.lm
  -fwdflat no -bestpath no -logfn log`;

const run = (command, cwd) => {
  const [program, ...args] = command.split(/\s+/);
  return promisify(execFile)(program, args, { cwd });
};

export const isInstalled = () =>
  Promise.all([
    access(PRONUNCIATIONS),
    run('which pocketsphinx_continuous ffmpeg'),
  ]).then(
    () => true,
    () => false,
  );

let model;

export const recognise = async recording => {
  model ??= buildPhraseModel(await readFile(PRONUNCIATIONS, 'utf8'));
  const folder = await mkdtemp(join(tmpdir(), 'sidelight-speech-'));
  try {
    await writeFile(join(folder, 'recording'), recording.stream());
    await writeFile(join(folder, 'phrases.dict'), model.dictionary);
    await writeFile(join(folder, 'phrases.lm'), model.languageModel);
    await run(CONVERT, folder);
    return toTranscript((await run(DECODE, folder)).stdout);
  } finally {
    await rm(folder, { recursive: true });
  }
};
