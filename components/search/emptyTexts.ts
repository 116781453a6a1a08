export const NO_PLACES = 'No places found. Try a wider area or another word.';

export const HOW_TO_COVER =
  'To cover more, start the server with OSM_CONTACT for the whole world, or with a map extract in REGION_FILES.';
