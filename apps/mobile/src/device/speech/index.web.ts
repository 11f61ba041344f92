import type { Speech } from './types';

const RATE = { usual: 0.95, slow: 0.65 };
const VOICES_WAIT_MS = 600;

let turn = 0;

async function japaneseVoice(): Promise<SpeechSynthesisVoice | undefined> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise(resolve => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICES_WAIT_MS);
    });
  }
  // A voice that is not local sends the text to the browser maker's servers.
  return speechSynthesis.getVoices().find(voice => voice.localService && voice.lang.startsWith('ja'));
}

export const speech: Speech = {
  async say(text, slow) {
    speech.stop();
    const mine = turn;
    const voice = 'speechSynthesis' in window ? await japaneseVoice() : undefined;
    if (mine !== turn) return 'stopped';
    if (!voice) return 'no-voice';
    return new Promise(resolve => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.lang = voice.lang;
      utterance.rate = slow ? RATE.slow : RATE.usual;
      utterance.onend = () => resolve(mine === turn ? 'finished' : 'stopped');
      utterance.onerror = () => resolve(mine === turn ? 'failed' : 'stopped');
      speechSynthesis.speak(utterance);
    });
  },

  stop() {
    if (turn++ > 0) window.speechSynthesis?.cancel();
  },

  voiceHelp: "Add Japanese under speech or language in your device's settings, then restart the browser.",
};
