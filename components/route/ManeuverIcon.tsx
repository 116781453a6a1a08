import { Icon, type IconName } from '@/components/ui/Icon';
import type { Maneuver } from '@/core/model/route';

const ICONS: Record<Maneuver, IconName> = {
  depart: 'navigation',
  arrive: 'flag',
  straight: 'straight',
  'slight-left': 'turn-slight-left',
  'slight-right': 'turn-slight-right',
  'turn-left': 'turn-left',
  'turn-right': 'turn-right',
  'sharp-left': 'turn-sharp-left',
  'sharp-right': 'turn-sharp-right',
  'uturn-left': 'u-turn-left',
  'uturn-right': 'u-turn-right',
  merge: 'merge',
  'fork-left': 'fork-left',
  'fork-right': 'fork-right',
  'ramp-left': 'ramp-left',
  'ramp-right': 'ramp-right',
  // Material names these for the exit: traffic on the right circles anticlockwise, as its "left" does.
  'roundabout-left': 'roundabout-right',
  'roundabout-right': 'roundabout-left',
  ferry: 'directions-boat',
  train: 'train',
};

interface Props {
  maneuver: Maneuver;
  size?: number;
  color?: string;
}

export function ManeuverIcon({ maneuver, ...props }: Props) {
  return <Icon name={ICONS[maneuver]} {...props} />;
}
