/** `request` answers a press by the user; `notice` is an early cue or a status. */
export type SpeechPriority =
  'turn' | 'hazard' | 'request' | 'notice' | 'progress';

interface PriorityRule {
  /** A higher rank is spoken first. Equal ranks keep their order. */
  rank: number;
  interrupts: SpeechPriority[];
  /** Dropped when interrupted or superseded, instead of being spoken later. */
  isDroppable: boolean;
}

const RULES: Record<SpeechPriority, PriorityRule> = {
  turn: {
    rank: 3,
    interrupts: ['request', 'notice', 'progress'],
    isDroppable: false,
  },
  hazard: {rank: 3, interrupts: ['request', 'progress'], isDroppable: false},
  request: {rank: 2, interrupts: ['request', 'progress'], isDroppable: true},
  notice: {rank: 1, interrupts: ['progress'], isDroppable: false},
  progress: {rank: 0, interrupts: [], isDroppable: true},
};

interface Utterance {
  priority: SpeechPriority;
  /** Called just before speaking, so that distances are current. Null skips it. */
  getText: () => string | null;
}

interface SpeechQueue {
  enqueue(utterance: Utterance): void;
  /** Forgets every utterance. The caller stops the audio. */
  clear(): void;
  /** Resolves once nothing is left to speak. */
  waitUntilIdle(): Promise<void>;
}

/** `speakText` replaces any current audio, and must not reject. */
export function createSpeechQueue(
  speakText: (text: string) => Promise<void>,
): SpeechQueue {
  let pending: Utterance[] = [];
  let playback: {utterance: Utterance; completion: Promise<void>} | null = null;

  function speakNext() {
    playback = null;
    const utterance = pending.shift();
    if (!utterance) {
      return;
    }
    const text = utterance.getText();
    if (text === null) {
      speakNext();
      return;
    }
    const completion = speakText(text).then(() => {
      if (playback?.completion === completion) {
        speakNext();
      }
    });
    playback = {utterance, completion};
  }

  return {
    enqueue(utterance) {
      const rule = RULES[utterance.priority];
      const current = playback?.utterance;
      const isInterrupting =
        current && rule.interrupts.includes(current.priority);
      if (isInterrupting && !RULES[current.priority].isDroppable) {
        pending.unshift(current);
      }
      if (rule.isDroppable) {
        pending = pending.filter(
          ({priority}) => priority !== utterance.priority,
        );
      }
      const index = pending.findIndex(
        ({priority}) => RULES[priority].rank < rule.rank,
      );
      pending.splice(index === -1 ? pending.length : index, 0, utterance);
      if (!current || isInterrupting) {
        speakNext();
      }
    },
    clear() {
      pending = [];
      playback = null;
    },
    async waitUntilIdle() {
      while (playback) {
        await playback.completion;
      }
    },
  };
}
