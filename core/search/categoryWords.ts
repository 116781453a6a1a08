/** Recognises a query that asks for a kind of place rather than for one by name. */
import { CATEGORIES, type Category } from '@/core/model/place';

import { fold } from './fold';

/** Folded and singular. English first, then languages that travellers and the samples bring. */
const PHRASES: Record<Category, string> = {
  restaurants:
    'restaurant, food, fast food, eat, place to eat, dinner, lunch, diner, restaurante, ristorante, ресторан',
  hotels: 'hotel, motel, hostel, guest house, guesthouse, lodging, accommodation, отель, гостиница',
  atms: 'atm, cash, cash machine, cashpoint, cash point, bancomat, geldautomat, cajero, банкомат',
  gas: 'gas, gas station, petrol, petrol station, fuel, fuel station, filling station, service station, gasoline, diesel, tankstelle, gasolinera, station service, азс, заправка',
  cafes: 'cafe, coffee, coffee shop, coffeehouse, caffe, cafeteria, кафе, кофе',
  hospitals: 'hospital, emergency, emergency room, hopital, krankenhaus, ospedale, больница',
  parking:
    'parking, car park, carpark, parking lot, parking garage, parkplatz, estacionamiento, парковка',
  pharmacies:
    'pharmacy, pharmacies, chemist, drugstore, drug store, pharmacie, farmacia, apotheke, аптека',
};

const CATEGORY_BY_PHRASE = new Map(
  CATEGORIES.flatMap((category) =>
    PHRASES[category].split(', ').map((phrase) => [phrase, category] as const),
  ),
);

/** The single words for a category, which people add to a place's name: "farmacia San Roque". */
export const wordsFor = (category: Category): string[] =>
  PHRASES[category].split(', ').filter((phrase) => !phrase.includes(' '));

const NEARNESS = /^(the )?(nearest|closest|nearby) | (near me|near here|nearby|around me)$/g;

/** "Petrol", "ATMs near me" and "chemist's" name a category; "Hotel de Paris" does not. */
export function categoryFor(text: string): Category | undefined {
  const phrase = fold(text).replace(NEARNESS, '');
  return CATEGORY_BY_PHRASE.get(phrase) ?? CATEGORY_BY_PHRASE.get(phrase.replace(/ ?s$/, ''));
}
