/** The one search, which serves the Search tab and both of the Route tab's fields. */
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type TextInput,
} from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useServices } from '@/contexts/ServicesContext';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/core/api/requests';
import { parseCoordinates } from '@/core/coordinates/parseCoordinates';
import { formatCoordinates } from '@/core/format/measures';
import type { Category } from '@/core/model/place';
import { useHealth } from '@/hooks/useHealth';
import type { ShownPlace } from '@/services/selection/createSelection';
import type { NearbySearch } from '@/services/selection/placeQueries';
import { type SearchCenter, suggestionCenter } from '@/services/selection/searchCenter';
import { layout } from '@/style/theme';
import { space } from '@/style/tokens';

import { CategoryChips } from './CategoryChips';
import { History } from './History';
import { type NamedPlace, recentOfPlace } from './localMatches';
import { NearbyResults } from './NearbyResults';
import { CATEGORY_LOOKS } from './placeLooks';
import type { PlaceActions } from './PlaceRow';
import { SearchField } from './SearchField';
import { TextResults } from './TextResults';

type Search =
  | { type: 'none' }
  | { type: 'text'; text: string; submitted: boolean; center: SearchCenter }
  | { type: 'nearby'; category: Category };

const tidy = (text: string) => text.trim().replace(/\s+/g, ' ');

interface Props extends PlaceActions {
  /** The field's name and placeholder. */
  label: string;
  /** Each time this turns true the field takes the keyboard, unless there are results to read. */
  active?: boolean;
  onBack?: () => void;
  onShowOnMap?: (search: NearbySearch) => void;
  /** Rows to offer first while the field is empty. */
  shortcuts?: ReactNode;
}

export function SearchPanel(props: Props) {
  const { label, active = true, onPick, onRoute, onBack, onShowOnMap, shortcuts } = props;
  const { storage, location, camera } = useServices();
  const health = useHealth();
  const field = useRef<TextInput>(null);
  const list = useRef<ScrollView>(null);
  const [search, setSearch] = useState<Search>({ type: 'none' });
  // Each tap on a chip searches anew, from wherever the user or the map is by then.
  const [nearbyRuns, setNearbyRuns] = useState(0);

  const query = search.type === 'text' ? tidy(search.text) : '';
  const coordinates = parseCoordinates(query);
  const tooLong = !coordinates && query.length > MAX_QUERY_LENGTH;

  const typing = search.type === 'none' || (search.type === 'text' && !search.submitted);
  const takeKeyboard = useEffectEvent(() => typing && field.current?.focus());
  useEffect(() => {
    if (active) takeKeyboard();
    else field.current?.blur();
  }, [active]);

  function run(next: Search) {
    setSearch(next);
    list.current?.scrollTo({ y: 0, animated: false });
  }

  function searchText(text: string, submitted: boolean) {
    const center = suggestionCenter(location.store.getState().fix, camera.view.getState(), health);
    run(text === '' ? { type: 'none' } : { type: 'text', text, submitted, center });
  }

  function submit(text: string) {
    Keyboard.dismiss();
    storage.recents.remember({ query: text });
    searchText(text, true);
  }

  function submitField() {
    if (coordinates) onPick(coordinates);
    else if (query.length >= MIN_QUERY_LENGTH && !tooLong) submit(query);
  }

  function searchNearby(category: Category) {
    Keyboard.dismiss();
    setNearbyRuns(nearbyRuns + 1);
    run({ type: 'nearby', category });
  }

  function remembering<Place extends ShownPlace>(action: (place: Place) => void) {
    return (place: Place) => {
      const recent = recentOfPlace(place);
      if (recent) storage.recents.remember(recent);
      action(place);
    };
  }
  const actions = {
    onPick: remembering(onPick),
    onRoute: onRoute && remembering<NamedPlace>(onRoute),
  };

  // The chips share a key, so that the one just pressed keeps the keyboard's focus.
  function results() {
    if (search.type === 'nearby') {
      const { category } = search;
      return (
        <>
          <CategoryChips key="chips" selected={category} onSelect={searchNearby} />
          <NearbyResults key={nearbyRuns} {...{ category, onShowOnMap }} {...actions} />
        </>
      );
    }
    if (search.type === 'none' || query === '') {
      return (
        <>
          {shortcuts}
          <CategoryChips key="chips" onSelect={searchNearby} />
          <History onSubmit={submit} {...actions} />
        </>
      );
    }
    if (coordinates) {
      const title = `Go to ${formatCoordinates(coordinates)}`;
      return <ListRow icon="pin-drop" title={title} onPress={() => onPick(coordinates)} />;
    }
    if (tooLong) {
      const text = `That is too long to search for. Use ${MAX_QUERY_LENGTH} characters or fewer.`;
      return <Notice kind="error" text={text} style={styles.notice} />;
    }
    const { submitted, center } = search;
    return (
      <TextResults
        {...{ query, submitted, center }}
        onSubmit={submit}
        onCategory={searchNearby}
        {...actions}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Page>
        <SearchField
          // Android runs `focus()` before it shows the screen, and only a new field focuses itself.
          key={String(active)}
          autoFocus={active && typing}
          ref={field}
          label={label}
          text={fieldText(search)}
          onChange={(text) => searchText(text, false)}
          onSubmit={submitField}
          onClear={() => {
            run({ type: 'none' });
            field.current?.focus();
          }}
          onBack={onBack}
        />
        <ScrollView
          ref={list}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
        >
          {results()}
        </ScrollView>
      </Page>
    </KeyboardAvoidingView>
  );
}

function fieldText(search: Search): string {
  if (search.type === 'nearby') return CATEGORY_LOOKS[search.category].label;
  return search.type === 'text' ? search.text : '';
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.l } });
