import { useState } from 'react';
import { useStore } from 'zustand';

import { RegionOffer } from '@/components/map/RegionOffer';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { regionAt } from '@/core/api/coverage';
import { gapAt, type MapGap } from '@/core/map/coverage';
import { useHealth } from '@/hooks/useHealth';

const TEXTS: Record<MapGap, string> = {
  streets: 'No street map here. It needs a map extract or a Google key.',
  imagery: 'Satellite imagery ends at country scale. Close-ups need a Google Maps key.',
  relief: 'Relief ends at country scale. Close-ups need a Google Maps key.',
};

/** Says what the built-in map lacks at this place and zoom, and what would bring it. */
export function CoverageNotice({ offersRegions }: { offersRegions?: boolean }) {
  const { camera } = useServices();
  const health = useHealth();
  const isBuiltIn = useStore(camera.status, ({ engine }) => engine === 'builtIn');
  const { layer } = useStore(camera.layer);
  // Until the backend has said what it covers, nothing is known to be missing.
  const gap = useStore(camera.view, ({ zoom, center }) =>
    gapAt(layer, zoom, !health || regionAt(health, center) !== undefined),
  );
  const [dismissed, setDismissed] = useState<readonly MapGap[]>([]);

  if (!isBuiltIn || !gap || dismissed.includes(gap)) return null;
  return (
    <>
      <Notice text={TEXTS[gap]} onDismiss={() => setDismissed([...dismissed, gap])} />
      {offersRegions && gap === 'streets' && <RegionOffer />}
    </>
  );
}
