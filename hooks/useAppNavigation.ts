import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { LatLon } from '@/core/geo/point';

/** The five tabs, then the two screens that cover them. */
export type ScreenParams = {
  Map: undefined;
  Search: undefined;
  Route: undefined;
  Tools: undefined;
  Saved: undefined;
  Settings: undefined;
  StreetView: LatLon;
};
export type ScreenName = keyof ScreenParams;

export const useAppNavigation = () => useNavigation<NavigationProp<ScreenParams>>();
