/** Stored records for `count` places, of which "Place 0" is the newest. */
export const manyPlaces = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => {
      const createdAt = new Date(Date.UTC(2027, 0, 1) - index * 1000).toISOString();
      const place = { id: `p${index}`, name: `Place ${index}`, lat: index / 200, lon: 2 };
      return [
        `world-map-viewer:v1:place:${place.id}`,
        { ...place, colour: 'blue', createdAt, updatedAt: createdAt },
      ];
    }),
  );
