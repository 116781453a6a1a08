import { useIsFocused } from '@react-navigation/native';

import { SearchPanel } from '@/components/search/SearchPanel';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteTo } from '@/hooks/useRouteTo';
import { useShowPlace } from '@/hooks/useShowPlace';

export function SearchScreen() {
  const { selection } = useServices();
  const navigation = useAppNavigation();
  const showPlace = useShowPlace();
  const routeTo = useRouteTo();
  return (
    <SearchPanel
      label="Search places or addresses"
      active={useIsFocused()}
      onPick={showPlace}
      onRoute={({ name, lat, lon }) => routeTo({ label: name, lat, lon })}
      onShowOnMap={(search) => {
        navigation.navigate('Map');
        selection.showNearby(search);
      }}
    />
  );
}
