import {CENTRAL_STATION} from '../../../test/support/userData';
import {splitBestMatches} from '../searchResults';

function getBestNames(query, places) {
  const matches = Object.entries(places).map(([name, serviceType], index) => ({
    item: {...CENTRAL_STATION, id: name, name, serviceType},
    distanceM: index,
  }));
  return splitBestMatches(matches, query).bestMatches.map(
    ({item}) => item.name,
  );
}

test('separates an exact name that a nearer match precedes', () => {
  expect(
    getBestNames('barra', {'Barra Street': 'other', Barra: 'other'}),
  ).toEqual(['Barra']);
});

test('separates nothing when the exact name is nearest', () => {
  expect(
    getBestNames('barra', {Barra: 'other', 'Barra Street': 'other'}),
  ).toEqual([]);
});

test('recognises an exact name in the other Chinese script', () => {
  expect(getBestNames('妈阁', {媽閣街: 'other', 媽閣: 'transport'})).toEqual([
    '媽閣',
  ]);
});

test('recognises an exact name in the other language', () => {
  const [street, station] = [
    {name: 'Rua do Pai Kok', alternateName: '排角路'},
    {name: 'Pai Kok', alternateName: '排角'},
  ].map((names, index) => ({
    item: {...CENTRAL_STATION, ...names},
    distanceM: index,
  }));

  const {bestMatches} = splitBestMatches([street, station], '排角');

  expect(bestMatches).toEqual([station]);
});

test('prefers a station to the stops named after it', () => {
  expect(
    getBestNames('Hauptbahnhof', {
      'Hauptbahnhof (bus stop)': 'transport',
      'Aachen Hauptbahnhof': 'transport',
    }),
  ).toEqual(['Aachen Hauptbahnhof']);
});

test('keeps a search for a facility category in order of distance', () => {
  expect(
    getBestNames('toilet', {'Park toilet': 'other', Toilet: 'other'}),
  ).toEqual([]);
});
