import {type Chains, NO_LINK} from './chains';
import type {FullNetwork} from './network';

/** A shortcut is a whole chain, or a single link with an end outside the core. */
export interface ShortcutArcs {
  /** An arc that arrives at the source of each shortcut. */
  arrivalArcs: Uint32Array;
  shortcutArcOffsets: Uint32Array;
  /** The arcs that each shortcut follows. */
  shortcutArcs: Uint32Array;
}

interface Shortcuts extends ShortcutArcs {
  sourceStates: Uint32Array;
  targetStates: Uint32Array;
}

class ShortcutList {
  private count = 0;
  private readonly sourceStates: Uint32Array;
  private readonly targetStates: Uint32Array;
  private readonly firstLinks: Uint32Array;
  private readonly arcOffsets: Uint32Array;
  /** The first link of the last chain that passed each link. */
  private readonly lastChains: Int32Array;

  constructor(
    private readonly network: FullNetwork,
    private readonly chains: Chains,
  ) {
    const linkCount = network.linkArcs.length;
    // A link is at most the start of one chain and a shortcut of its own.
    const capacity = 2 * linkCount;
    this.sourceStates = new Uint32Array(capacity);
    this.targetStates = new Uint32Array(capacity);
    this.firstLinks = new Uint32Array(capacity);
    this.arcOffsets = new Uint32Array(capacity + 1);
    this.lastChains = new Int32Array(linkCount).fill(NO_LINK);
  }

  /** Adds nothing for a chain that ends outside the core, at `source`, or in a cycle. */
  addChain(source: number, firstLink: number): void {
    const {coreFlags, nextLinks} = this.chains;
    let link = firstLink;
    let linkCount = 1;
    while (nextLinks[link] !== NO_LINK && this.lastChains[link] !== firstLink) {
      this.lastChains[link] = firstLink;
      link = nextLinks[link];
      linkCount++;
    }
    const target = this.network.linkTargets[link];
    if (coreFlags[target] && target !== source) {
      this.addShortcut(source, target, firstLink, linkCount);
    }
  }

  /** Adds nothing for a link within the core, which is a chain. */
  addLink(source: number, link: number): void {
    const {coreFlags} = this.chains;
    const target = this.network.linkTargets[link];
    if (!coreFlags[source] || !coreFlags[target]) {
      this.addShortcut(source, target, link, 1);
    }
  }

  buildShortcuts(): Shortcuts {
    const {count, arcOffsets, network} = this;
    const shortcutArcs = new Uint32Array(arcOffsets[count]);
    for (let shortcut = 0; shortcut < count; shortcut++) {
      let link = this.firstLinks[shortcut];
      for (let i = arcOffsets[shortcut]; i < arcOffsets[shortcut + 1]; i++) {
        shortcutArcs[i] = network.linkArcs[link];
        link = this.chains.nextLinks[link];
      }
    }
    const sourceStates = this.sourceStates.subarray(0, count);
    return {
      sourceStates,
      targetStates: this.targetStates.subarray(0, count),
      arrivalArcs: sourceStates.map(state => network.stateArcs[state]),
      shortcutArcOffsets: arcOffsets.slice(0, count + 1),
      shortcutArcs,
    };
  }

  private addShortcut(
    source: number,
    target: number,
    firstLink: number,
    linkCount: number,
  ): void {
    const shortcut = this.count++;
    this.sourceStates[shortcut] = source;
    this.targetStates[shortcut] = target;
    this.firstLinks[shortcut] = firstLink;
    this.arcOffsets[shortcut + 1] = this.arcOffsets[shortcut] + linkCount;
  }
}

/** Lists the chains first, in the order of `coreStates`, so that nearby chains are adjacent in memory. */
export function listShortcuts(
  network: FullNetwork,
  chains: Chains,
  coreStates: Uint32Array,
): Shortcuts {
  const offsets = network.stateLinkOffsets;
  const list = new ShortcutList(network, chains);
  for (const state of coreStates) {
    for (let link = offsets[state]; link < offsets[state + 1]; link++) {
      list.addChain(state, link);
    }
  }
  for (let state = 0; state < network.stateArcs.length; state++) {
    for (let link = offsets[state]; link < offsets[state + 1]; link++) {
      list.addLink(state, link);
    }
  }
  return list.buildShortcuts();
}
