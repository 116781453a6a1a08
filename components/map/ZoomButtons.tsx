import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { colors } from '@/style/tokens';

import { Capsule } from './Capsule';

const HOLD_MS = 350;
/** A little quicker than a step takes, so that the steps run into one smooth zoom. */
const REPEAT_MS = 250;

export function ZoomButtons() {
  return (
    <Capsule>
      <ZoomButton label="Zoom in" icon="add" levels={1} />
      <ZoomButton label="Zoom out" icon="remove" levels={-1} />
    </Capsule>
  );
}

function ZoomButton({ levels, ...look }: { label: string; icon: IconName; levels: number }) {
  const { camera } = useServices();
  const limit = levels > 0 ? 'max' : 'min';
  const disabled = useStore(camera.status, ({ zoomLimit }) => zoomLimit === limit);
  const [held, setHeld] = useState(false);
  // A button that is disabled under the finger may never hear it lift.
  if (held && disabled) setHeld(false);

  useEffect(() => {
    if (!held) return;
    camera.zoomBy(levels);
    const timer = setInterval(() => camera.zoomBy(levels), REPEAT_MS);
    return () => clearInterval(timer);
  }, [camera, held, levels]);

  return (
    <IconButton
      {...look}
      tone="plain"
      color={colors.text}
      disabled={disabled}
      delayLongPress={HOLD_MS}
      onPress={() => camera.zoomBy(levels)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
