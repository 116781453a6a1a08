import { IconButton } from '@/components/ui/IconButton';
import { hasBuiltInMap } from '@/config/build';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from 'zustand';

/** Flies out to the whole globe. It is there only while that would change something. */
export function GlobeButton() {
  const { camera } = useServices();
  const atGlobe = useStore(camera.status, ({ zoomLimit }) => zoomLimit === 'min');
  if (atGlobe || !hasBuiltInMap) return null;
  return <IconButton label="Whole globe" icon="public" onPress={() => camera.showWorld()} />;
}
