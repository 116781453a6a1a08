import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Offline } from '@/components/ui/Offline';
import { useServices } from '@/contexts/ServicesContext';
import type { Health } from '@/core/api/replies';
import { MIN_QUERY_LENGTH } from '@/core/api/requests';
import type { Category } from '@/core/model/place';
import { categoryFor } from '@/core/search/categoryWords';
import { useHealth } from '@/hooks/useHealth';
import { useTextSearch } from '@/hooks/useTextSearch';
import type { SearchCenter } from '@/services/selection/searchCenter';
import { space } from '@/style/tokens';

import { HOW_TO_COVER, NO_PLACES, regionNames } from './emptyTexts';
import { ListHeading } from './ListHeading';
import { isSamePlace, localMatches, placeOfRecent } from './localMatches';
import { RecentRows, SavedRows } from './LocalRows';
import { CATEGORY_LOOKS } from './placeLooks';
import { type PlaceActions, PlaceRow } from './PlaceRow';

interface Props extends PlaceActions {
  query: string;
  submitted: boolean;
  center: SearchCenter;
  onSubmit: (text: string) => void;
  onCategory: (category: Category) => void;
}

function coverageNotes({ regions, online }: Health) {
  if (online.search) return undefined;
  const known =
    regions.length > 0 ? `, but streets only in ${regionNames(regions)}` : ', but no streets';
  return { hint: `Search knows cities and landmarks everywhere${known}.`, footnote: HOW_TO_COVER };
}

/** What matches the typed text: on the device at once, and from the backend after a pause. */
export function TextResults({ query, submitted, center, onSubmit, onCategory, ...actions }: Props) {
  const { storage } = useServices();
  const health = useHealth();
  const { saved, recents } = localMatches(
    query,
    useStore(storage.places.store, ({ items }) => items),
    useStore(storage.recents.store, ({ items }) => items),
  );
  const sendable = query.length >= MIN_QUERY_LENGTH;
  const search = useTextSearch(sendable ? query : null, submitted, center.point);
  const answer = sendable && !search.isError ? search.data : undefined;
  const retry = () => void search.refetch();

  const local = [...saved, ...recents.flatMap((recent) => placeOfRecent(recent) ?? [])];
  const places = answer?.places.filter((place) => !local.some((own) => isSamePlace(own, place)));
  const category = categoryFor(query);
  // With an online service, the full search may still find what the suggestions did not.
  const conclusive = answer?.submitted ? !answer.partial : !health?.online.search;
  const foundNothing = conclusive && !category && places?.length === 0 && local.length === 0;
  const row = { query, from: center.point, ...actions };

  return (
    <>
      <ListHeading
        title={submitted ? 'Results' : 'Suggestions'}
        detail={center.basis === 'user' ? undefined : 'from the map centre'}
        loading={search.isFetching}
      />
      {category && (
        <ListRow
          icon={CATEGORY_LOOKS[category].icon}
          iconColor={CATEGORY_LOOKS[category].color}
          title={`${CATEGORY_LOOKS[category].label} nearby`}
          onPress={() => onCategory(category)}
        />
      )}
      <SavedRows places={saved} {...row} />
      <RecentRows recents={recents} onSubmit={onSubmit} {...row} />
      {answer?.partial && (
        <Notice
          kind="warning"
          text="World-wide search didn't answer, so some places may be missing."
          action={{ label: 'Retry', run: retry }}
          style={styles.notice}
        />
      )}
      {places?.map((place) => (
        <PlaceRow key={place.placeRef} place={place} {...row} />
      ))}
      {foundNothing && <EmptyState text={NO_PLACES} {...(health && coverageNotes(health))} />}
      {search.isError && !search.isFetching && <Offline onRetry={retry} />}
      {sendable && !submitted && (
        <ListRow icon="search" title={`Search for “${query}”`} onPress={() => onSubmit(query)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: space.m } });
