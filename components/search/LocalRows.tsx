import { ListRow } from '@/components/ui/ListRow';
import type { LatLon } from '@/core/geo/point';
import type { RecentSearch, SavedPlace } from '@/core/model/saved';
import { colors, pinColors } from '@/style/tokens';

import { placeOfRecent, placeOfSaved } from './localMatches';
import { MatchedText } from './MatchedText';
import { type PlaceActions, PlaceRow } from './PlaceRow';

const RECENT_LOOK = { icon: 'history', color: colors.textSecondary } as const;

interface RowsProps extends PlaceActions {
  query?: string;
  from?: LatLon;
}

export function SavedRows({ places, ...row }: RowsProps & { places: readonly SavedPlace[] }) {
  return places.map((saved) => (
    <PlaceRow
      key={saved.id}
      place={placeOfSaved(saved)}
      look={{ icon: 'bookmark', color: pinColors[saved.colour] }}
      {...row}
    />
  ));
}

interface RecentProps extends RowsProps {
  recents: readonly RecentSearch[];
  /** Runs a search that was submitted as text again. */
  onSubmit: (text: string) => void;
}

export function RecentRows({ recents, onSubmit, ...row }: RecentProps) {
  return recents.map((recent) => {
    const place = placeOfRecent(recent);
    return place ? (
      <PlaceRow key={recent.id} place={place} look={RECENT_LOOK} {...row} />
    ) : (
      <ListRow
        key={recent.id}
        icon={RECENT_LOOK.icon}
        iconColor={RECENT_LOOK.color}
        title={row.query ? <MatchedText name={recent.query} query={row.query} /> : recent.query}
        onPress={() => onSubmit(recent.query)}
      />
    );
  });
}
