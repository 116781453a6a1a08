import { arrivalPrompt, nextPrompt } from './prompts';
import { traveller } from './testing/trips';
import { countdown, spokenDistance } from './wording';

/** What is said over a traveller's history, with the distance to the turn at the time. */
function heard({ history }, units = 'metric') {
  const said = [];
  let last;
  for (const state of history.filter(({ status }) => status === 'following')) {
    const prompt = nextPrompt(state, last, units);
    if (prompt?.text) said.push({ text: prompt.text, toTurnM: state.progress.toTurnM });
    last = prompt ?? last;
  }
  return said;
}
const texts = (t, units) => heard(t, units).map(({ text }) => text);

test('each turn is announced ahead, then at the junction, each once', () => {
  const path = '0,0 0,2000 3000,2000';
  expect(
    texts(traveller(path).go('0,0 0,1960').stand(0, 1960, 40).go('0,1960 0,2000 3000,2000')),
  ).toEqual([
    'Head north for 2 kilometres',
    'In 300 metres, turn right onto Street 1',
    'Turn right onto Street 1',
    'Continue for 3 kilometres',
    'In 300 metres, arrive at Museum',
  ]);
});

test('prompts come earlier at speed', () => {
  const lastCallM = (mode, speedMps) =>
    heard(traveller('0,0 0,3000 900,3000', { mode }).go('0,0 0,3000', speedMps)).at(-1).toTurnM;
  expect(lastCallM('drive', 30)).toBeGreaterThan(170);
  expect(lastCallM('drive', 8)).toBeLessThan(60);
  expect(lastCallM('walk', 1.4)).toBeLessThan(16);
});

test('a turn that follows closely is named with the one before', () => {
  const t = traveller('0,0 0,500 60,500 60,0').go('0,0 0,490');
  expect(texts(t).at(-1)).toBe('Turn right onto Street 1, then turn right onto Street 2');
});

test("a roundabout's exit is not named twice", () => {
  const steps = {
    1: { maneuver: 'roundabout-right', exit: 2, instruction: 'Take the 2nd exit' },
    2: { maneuver: 'roundabout-right', instruction: 'Exit the roundabout' },
  };
  const t = traveller('0,0 0,500 30,500 30,1500', { steps }).go('0,0 0,490');
  expect(texts(t).at(-1)).toBe('Take the 2nd exit');
});

test('arrival names the side, or what is left where the route ends short', () => {
  const said = (options) =>
    arrivalPrompt(traveller('0,0 0,500', options).go('0,0 0,500').state, 'metric');
  expect(said({ steps: { 1: { side: 'left' } } })).toBe('You have arrived at Museum, on the left');
  expect(said({ destination: [-200, 690] })).toBe(
    'The route ends here, and Museum is 300 metres to the north-west',
  );
});

test('coordinates are not read out', () => {
  const { state } = traveller('0,0 0,500').go('0,0 0,500');
  const destination = { ...state.trip.destination, label: '-34.90120, -56.18620' };
  expect(arrivalPrompt({ ...state, trip: { ...state.trip, destination } }, 'metric')).toBe(
    'You have arrived at your destination',
  );
});

test.each([
  [43, 'metric', '45 m', '40 metres'],
  [217, 'metric', '220 m', '200 metres'],
  [999.6, 'metric', '1.0 km', '1 kilometre'],
  [1540, 'metric', '1.5 km', '1.5 kilometres'],
  [150, 'imperial', '490 ft', '500 feet'],
  [161, 'imperial', '0.1 mi', '0.1 miles'],
  [1609, 'imperial', '1.0 mi', '1 mile'],
])('%d m in %s units shows as "%s" and is said as "%s"', (distanceM, units, shown, said) => {
  expect([countdown(distanceM, units), spokenDistance(distanceM, units)]).toEqual([shown, said]);
});
