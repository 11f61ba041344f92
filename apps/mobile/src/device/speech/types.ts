export type SpeechOutcome = 'finished' | 'stopped' | 'no-voice' | 'failed';

/** The device's own Japanese voice. */
export interface Speech {
  /** Interrupts whatever is being said, and resolves when this text has ended. */
  say(text: string, slow: boolean): Promise<SpeechOutcome>;
  stop(): void;
  /** Where this kind of device installs a Japanese voice. */
  voiceHelp: string;
}
