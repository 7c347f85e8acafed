import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { sendRecording } from '../services/voiceService';
import { useApi } from './useApi';
import { useDiagnostics } from './useDiagnostics';

const LONGEST_HOLD_MS = 15_000;
const NOTHING_HEARD = { transcript: '', intent: 'unknown', durationMin: null };

/**
 * One hold of the microphone. `phase` goes from null through `listening` and
 * `sending` to `heard` (with the `request`) or `failed`.
 */
export const useVoiceRequest = () => {
  const { recorder, timers } = useDevice();
  const api = useApi();
  const report = useDiagnostics();
  const [state, setState] = useState({ phase: null });
  const hold = useRef(null);

  const listen = async () => {
    if (hold.current) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const show = next => signal.aborted || setState(next);
    const released = new Promise(release => {
      hold.current = { release, controller };
      signal.addEventListener('abort', release);
    });
    const limit = timers.setTimeout(hold.current.release, LONGEST_HOLD_MS);

    try {
      show({ phase: 'listening' });
      await recorder.start();
      await released;
      show({ phase: 'sending' });
      // Android has no recording to give after a very short hold.
      const audio = await recorder.stop().catch(() => null);
      const request =
        audio && !signal.aborted
          ? await sendRecording(api, audio, signal)
          : NOTHING_HEARD;
      show({ phase: 'heard', request });
    } catch (error) {
      if (!signal.aborted) {
        report('voice', String(error));
        show({ phase: 'failed' });
      }
    } finally {
      timers.clearTimeout(limit);
      await recorder.discard().catch(error => report('voice', String(error)));
      hold.current = null;
    }
  };

  useEffect(() => () => hold.current?.controller.abort(), []);

  return {
    ...state,
    listen,
    release: () => hold.current?.release(),
    close: () => {
      hold.current?.controller.abort();
      setState({ phase: null });
    },
  };
};
