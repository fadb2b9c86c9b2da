/** The result of `advance` for a turn that completes a banned sequence. */
export const BANNED = -1;

/**
 * Tracks how much of a banned arc sequence a car has just driven. A history is
 * the last arc itself or, from `arcCount` upwards, the id of a longer prefix of
 * some ban.
 */
export class TurnBanAutomaton {
  /** The proper prefixes of two or more arcs. */
  private readonly prefixes: number[][] = [];
  private readonly historiesByKey = new Map<string, number>();
  private readonly bannedKeys: Set<string>;
  private readonly startsBan: Uint8Array;

  constructor(
    bans: number[][],
    private readonly arcCount: number,
  ) {
    this.bannedKeys = new Set(bans.map(ban => ban.join()));
    this.startsBan = new Uint8Array(arcCount);
    for (const ban of bans) {
      this.startsBan[ban[0]] = 1;
      for (let length = 2; length < ban.length; length++) {
        const prefix = ban.slice(0, length);
        if (!this.historiesByKey.has(prefix.join())) {
          this.historiesByKey.set(prefix.join(), this.historyCount);
          this.prefixes.push(prefix);
        }
      }
    }
  }

  get historyCount(): number {
    return this.arcCount + this.prefixes.length;
  }

  getLastArc(history: number): number {
    if (history < this.arcCount) {
      return history;
    }
    const prefix = this.prefixes[history - this.arcCount];
    return prefix[prefix.length - 1];
  }

  /** Returns the history after driving on along `arc`, or `BANNED`. */
  advance(history: number, arc: number): number {
    const isSingleArc = history < this.arcCount;
    if (isSingleArc && !this.startsBan[history]) {
      return arc;
    }
    const arcs = isSingleArc
      ? [history]
      : this.prefixes[history - this.arcCount];
    const suffixKeys = arcs.map((_, start) => `${arcs.slice(start)},${arc}`);
    if (suffixKeys.some(key => this.bannedKeys.has(key))) {
      return BANNED;
    }
    const histories = suffixKeys.map(key => this.historiesByKey.get(key));
    return histories.find(candidate => candidate !== undefined) ?? arc;
  }
}
