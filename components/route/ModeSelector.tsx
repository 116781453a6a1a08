import { Segments } from '@/components/ui/Segments';
import { TRAVEL_MODES, type TravelMode } from '@/core/model/route';
import { useScreenRoom } from '@/hooks/useScreenRoom';

import { MODE_LOOKS } from './modeLooks';

interface Props {
  mode: TravelMode;
  onSelect: (mode: TravelMode) => void;
}

export function ModeSelector({ mode, onSelect }: Props) {
  const { narrow } = useScreenRoom();
  return (
    <Segments
      bare
      label="Travel mode"
      options={TRAVEL_MODES}
      value={mode}
      onChange={onSelect}
      iconOf={narrow ? undefined : (option) => MODE_LOOKS[option].icon}
    />
  );
}
