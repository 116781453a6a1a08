import type { LatLng } from 'react-native-maps';

import type { LatLon } from '@/core/geo/point';

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
