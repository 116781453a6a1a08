/** The label, icon and colour of each category and each kind of place. */
import type { IconName } from '@/components/ui/Icon';
import type { Category, PlaceKind } from '@/core/model/place';
import type { ShownPlace } from '@/services/selection/createSelection';
import { colors } from '@/style/tokens';

export interface Look {
  icon: IconName;
  color: string;
}

export const CATEGORY_LOOKS: Record<Category, Look & { label: string }> = {
  restaurants: { label: 'Restaurants', icon: 'restaurant', color: colors.orange },
  hotels: { label: 'Hotels', icon: 'hotel', color: colors.purple },
  atms: { label: 'ATMs', icon: 'local-atm', color: colors.success },
  gas: { label: 'Gas stations', icon: 'local-gas-station', color: colors.danger },
  cafes: { label: 'Cafés', icon: 'local-cafe', color: colors.warningText },
  hospitals: { label: 'Hospitals', icon: 'local-hospital', color: colors.danger },
  parking: { label: 'Parking', icon: 'local-parking', color: colors.accent },
  pharmacies: { label: 'Pharmacies', icon: 'local-pharmacy', color: colors.success },
};

const KIND_LOOKS: Record<PlaceKind, Look> = {
  ocean: { icon: 'waves', color: colors.accent },
  sea: { icon: 'waves', color: colors.accent },
  country: { icon: 'flag', color: colors.textSecondary },
  state: { icon: 'map', color: colors.textSecondary },
  city: { icon: 'location-city', color: colors.textSecondary },
  town: { icon: 'location-city', color: colors.textSecondary },
  village: { icon: 'holiday-village', color: colors.textSecondary },
  district: { icon: 'holiday-village', color: colors.textSecondary },
  airport: { icon: 'flight', color: colors.accent },
  peak: { icon: 'terrain', color: colors.success },
  nature: { icon: 'park', color: colors.success },
  landmark: { icon: 'account-balance', color: colors.purple },
  street: { icon: 'signpost', color: colors.textSecondary },
  address: { icon: 'home', color: colors.textSecondary },
  poi: { icon: 'place', color: colors.textSecondary },
};

export const lookOf = ({ category, kind = 'poi' }: ShownPlace): Look =>
  category ? CATEGORY_LOOKS[category] : KIND_LOOKS[kind];
