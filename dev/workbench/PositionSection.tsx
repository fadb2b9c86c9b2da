import {type LatLon, positionQuerySchema} from '@evenway/contract';
import {useAtomValue} from 'jotai';
import {type FormEvent, useState} from 'react';

import type {Backend} from '@/services/backend';

import {placeUser} from '../simulator/movement';
import {positionAtom} from '../simulator/state';
import PositionMap from './PositionMap';

/** Reads `text` as "lat, lon", or else as the name of a place. */
async function findPosition(
  text: string,
  backend: Backend,
): Promise<(LatLon & {name: string}) | undefined> {
  const [lat, lon] = text.split(',');
  const coordinates = positionQuerySchema.safeParse({lat, lon});
  if (coordinates.success) {
    return {...coordinates.data, name: text};
  }
  const language = /\p{Script=Han}/u.test(text) ? 'zh' : 'en';
  const places = await backend.searchPlaces({q: text}, {language});
  // Results come nearest first; the shortest name is the closest match.
  return places.toSorted(
    (first, second) => first.name.length - second.name.length,
  )[0];
}

export default function PositionSection({backend}: {backend: Backend}) {
  const position = useAtomValue(positionAtom);
  const [text, setText] = useState('');
  const [status, setStatus] = useState('Click the map to move the user.');

  async function handleSubmit(event: FormEvent) {
    event.preventDefault();
    try {
      const match = await findPosition(text, backend);
      if (match) {
        placeUser(match);
      }
      setStatus(match ? `Moved to ${match.name}.` : 'No place has that name.');
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <section>
      <header>
        <h2>Position</h2>
        {position && (
          <p>
            {position.lat.toFixed(5)}, {position.lon.toFixed(5)}
          </p>
        )}
      </header>
      {position && <PositionMap position={position} />}
      <form className="simulator-row" onSubmit={handleSubmit}>
        <input
          type="text"
          aria-label="Place name, or latitude and longitude"
          placeholder="Place name, or lat, lon"
          value={text}
          onChange={({target}) => setText(target.value)}
        />
        <button disabled={text.trim() === ''}>Place user</button>
      </form>
      <p role="status">{status}</p>
    </section>
  );
}
