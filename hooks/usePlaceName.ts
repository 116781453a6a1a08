import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { formatCoordinates } from '@/core/format/measures';
import type { ShownPlace } from '@/services/selection/createSelection';
import { addressQuery } from '@/services/selection/placeQueries';

/** What to call a place. One with no name goes by its address, which is looked up. */
export function usePlaceName(place: ShownPlace) {
  const { api } = useServices();
  const unknown = !place.name && !place.address;
  const lookup = useQuery({ ...addressQuery(api, place), enabled: unknown });
  const address = (unknown ? lookup.data : place.address) ?? undefined;
  const [street, ...locality] = address?.split(', ') ?? [];
  const name = place.name ?? street;
  return {
    name,
    /** The name, or failing that the coordinates. */
    label: name ?? formatCoordinates(place, 5),
    address,
    /** What is left of the address under the name. */
    locality: name === street ? locality.join(', ') : address,
    lookup: unknown ? lookup : undefined,
  };
}
