import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { Speech, SpeechOutcome } from './types';

// On the library's scale, 0.5 is the voice's usual pace.
const RATE = { usual: 0.47, slow: 0.32 };

let endCurrent: ((outcome: SpeechOutcome) => void) | undefined;

async function chooseJapanese(): Promise<boolean> {
  try {
    await Tts.getInitStatus();
    await Tts.setDefaultLanguage('ja-JP');
    return true;
  } catch {
    return false;
  }
}

export const speech: Speech = {
  say(text, slow) {
    endCurrent?.('stopped');
    return new Promise(resolve => {
      const listeners: { remove(): void }[] = [];
      const end = (outcome: SpeechOutcome): void => {
        for (const listener of listeners) listener.remove();
        if (endCurrent === end) endCurrent = undefined;
        resolve(outcome);
      };
      endCurrent = end;

      const start = async (): Promise<void> => {
        if (!(await chooseJapanese())) return end('no-voice');
        await Tts.stop(false);
        await Tts.setDefaultRate(slow ? RATE.slow : RATE.usual);
        // The learner asked to hear it, so it plays as media does, whatever the ring switch says.
        await Tts.setIgnoreSilentSwitch('ignore');
        if (endCurrent !== end) return;
        const utterance = Promise.resolve(Tts.speak(text));
        const endOn = (event: string, outcome: SpeechOutcome): void => {
          const heard = ({ utteranceId }: { utteranceId: unknown }): void =>
            void utterance.then(
              id => id === utteranceId && end(outcome),
              () => undefined,
            );
          listeners.push(Tts.addListener(event, heard));
        };
        endOn('tts-finish', 'finished');
        // iOS has no such event, and refuses a listener for it.
        if (Platform.OS === 'android') endOn('tts-error', 'failed');
        await utterance;
      };
      start().catch(() => end('failed'));
    });
  },

  stop() {
    if (!endCurrent) return;
    endCurrent('stopped');
    Promise.resolve(Tts.stop(false)).catch(() => undefined);
  },

  voiceHelp:
    Platform.OS === 'ios'
      ? 'Open Settings, then Accessibility, Spoken Content, Voices, and download a Japanese voice.'
      : 'Open Settings, search for "Text-to-speech", open the engine\'s settings, and install the Japanese voice data.',
};
