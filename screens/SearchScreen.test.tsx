import { act, screen } from '@testing-library/react-native';

import {
  openMuseum,
  settle,
  submit,
  tap,
  type,
  typeAndPause,
} from '@/components/search/testing/steps';
import { createFakePlacesApi, HOME, PLACES } from '@/services/api/testing/fakePlacesApi';
import { fonts } from '@/style/tokens';
import { deviceLocation } from '@/testing/deviceLocation';
import { openTab, renderApp, wait } from '@/testing/renderApp';

const NO_PLACES = 'No places found. Try a wider area or another word.';

async function openSearch(behaviour = {}) {
  const app = await renderApp({ api: createFakePlacesApi(behaviour) });
  await openTab('Search');
  return app;
}

const after = (delayMs, value) => new Promise((resolve) => setTimeout(resolve, delayMs, value));
const named = (name) => [{ ...PLACES[0], placeRef: `node/${name}`, name }];
const sentTexts = (method) => method.mock.calls.map(([{ text }]) => text);

describe('typing', () => {
  it('sends trimmed text of 2 or more characters, once, after a 300 ms pause', async () => {
    const { api } = await openSearch();
    await typeAndPause(' m ');
    for (const text of ['mu', 'mus', '  city   mus ']) {
      type(text);
      await wait(299);
    }
    expect(api.autocomplete).not.toHaveBeenCalled();
    await wait(1);
    await settle();
    expect(sentTexts(api.autocomplete)).toEqual(['city mus']);
    expect(api.search).not.toHaveBeenCalled();
  });

  it('shows the matched letters in bold, the address and the distance', async () => {
    deviceLocation.grant();
    const { api } = await openSearch();
    await typeAndPause('muse');
    expect(screen.getAllByText('Muse')[0]).toHaveStyle({ fontFamily: fonts.bold });
    expect(screen.getByRole('button', { name: /^City Museum/ })).toHaveTextContent(
      /58 Park Lane, Alderton721 m/,
    );
    expect(api.autocomplete.mock.calls[0][0].near).toEqual(HOME);
  });

  it('never asks for location', async () => {
    await openSearch();
    await typeAndPause('museum');
    expect(deviceLocation.promptCount).toBe(0);
    expect(screen.getByText('from the map centre')).toBeOnTheScreen();
  });

  it('never lets a slow reply replace a newer one', async () => {
    const { api } = await openSearch();
    api.autocomplete.mockImplementation(({ text }) =>
      text === 'par' ? after(900, named('Parma')) : after(50, named('Paris')),
    );
    type('par');
    await wait(300);
    await wait(100);
    await typeAndPause('paris');
    await wait(2000);
    expect(screen.getByRole('button', { name: /^Paris/ })).toBeOnTheScreen();
    expect(screen.queryByText('Parma')).toBeNull();
  });

  it('keeps the rows while the next ones load, with a spinner after 400 ms', async () => {
    const { api } = await openSearch();
    await typeAndPause('mus');
    api.behaviour.delayMs = 1000;
    await typeAndPause('muse');
    await wait(380);
    expect(screen.queryByLabelText('Loading')).toBeNull();
    await wait(40);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByText('City Museum')).toBeOnTheScreen();
  });

  it('does not bring old rows back after the field is cleared', async () => {
    await openSearch();
    await typeAndPause('museum');
    await tap('Clear');
    type('zoo');
    expect(screen.queryByText('City Museum')).toBeNull();
  });

  it('refuses over-long text with a message, and sends nothing', async () => {
    const { api } = await openSearch();
    await typeAndPause('x'.repeat(201));
    await submit();
    expect(screen.getByText(/200 characters or fewer/)).toBeOnTheScreen();
    expect(api.autocomplete).not.toHaveBeenCalled();
    expect(api.search).not.toHaveBeenCalled();
  });

  it('offers to go to pasted coordinates without sending them', async () => {
    const { api, services } = await openSearch();
    await typeAndPause('48,8584 2,2945');
    await tap('Go to 48.858400, 2.294500');
    expect(api.autocomplete).not.toHaveBeenCalled();
    expect(services.selection.store.getState().place).toMatchObject(HOME);
    expect(screen.getByText('24 Harbour Avenue')).toBeOnTheScreen();
  });

  it('offers the nearby search for a typed category', async () => {
    const { api } = await openSearch();
    await typeAndPause('petrol');
    await tap('Gas stations nearby');
    expect(api.nearby.mock.calls[0][0].category).toBe('gas');
  });
});

describe('the full search', () => {
  it.each([
    ['the keyboard', () => submit()],
    ['the last row', () => tap('Search for “museum”')],
  ])('runs at once from %s', async (_, run) => {
    const { api } = await openSearch();
    type('museum');
    await run();
    expect(screen.getByText('City Museum')).toBeOnTheScreen();
    await wait(1000);
    expect(sentTexts(api.search)).toEqual(['museum']);
    expect(api.autocomplete).not.toHaveBeenCalled();
  });

  it('says when the results are partial', async () => {
    const { api } = await openSearch();
    api.search.mockResolvedValueOnce({ places: PLACES, partial: true });
    type('museum');
    await submit();
    expect(screen.getByText(/some places may be missing/)).toBeOnTheScreen();
    await tap('Retry');
    expect(screen.queryByText(/some places may be missing/)).toBeNull();
  });

  it('says what is covered, and how to cover more, when it finds nothing', async () => {
    await openSearch({ empty: true });
    type('rue de rivoli');
    await submit();
    expect(screen.getByText(NO_PLACES)).toBeOnTheScreen();
    expect(screen.getByText(/streets only in Alderton\.$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Running this server.*OSM_CONTACT/)).toBeOnTheScreen();
  });
});

describe('saved places and recents', () => {
  it('match at once, and still show when offline', async () => {
    const { api, services } = await openSearch({ fail: true });
    await act(() => services.storage.places.add({ name: 'Musée café', ...HOME }));
    await act(async () => services.storage.recents.remember({ query: 'museum shop' }));
    type('muse');
    expect(screen.getByText('Musée café')).toBeOnTheScreen();
    expect(screen.getByText('museum shop')).toBeOnTheScreen();

    await typeAndPause('muse');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Musée café')).toBeOnTheScreen();

    api.behaviour.fail = false;
    await tap('Retry');
    expect(screen.getByText('City Museum')).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  it('list a picked place once, and reopen it whole without the backend', async () => {
    const { api, services } = await renderApp();
    await openMuseum();
    await openMuseum();
    await openTab('Search');
    expect(screen.getAllByText('City Museum')).toHaveLength(1);
    expect(services.storage.recents.store.getState().items).toHaveLength(1);

    api.behaviour.fail = true;
    await tap('Clear');
    await tap(/^City Museum/);
    expect(services.selection.store.getState().place).toMatchObject(PLACES[0]);
  });
});
