import {useAtom} from 'jotai';

import {outputAtom, type OutputKind} from '../simulator/state';

const KIND_LABELS: Record<OutputKind, string> = {
  speech: 'Spoken',
  vibration: 'Vibrated',
  share: 'Shared',
  announcement: 'Announced',
  system: 'System',
};

export default function OutputSection() {
  const [entries, setEntries] = useAtom(outputAtom);

  return (
    <section className="simulator-output">
      <header>
        <h2>Output, newest first</h2>
        <button disabled={entries.length === 0} onClick={() => setEntries([])}>
          Clear
        </button>
      </header>
      {entries.length === 0 ? (
        <p>What the app speaks, vibrates and shares appears here.</p>
      ) : (
        <ol aria-label="Output" tabIndex={0}>
          {entries.toReversed().map(({id, kind, text}) => (
            <li key={id} data-kind={kind}>
              <b>{KIND_LABELS[kind]}</b> {text}
            </li>
          ))}
        </ol>
      )}
    </section>
  );
}
