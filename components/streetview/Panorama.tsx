import { useEffect, useState } from 'react';

import { EmbeddedPage } from '@/components/web/EmbeddedPage';
import { backendUrl } from '@/config/build';
import { PANO_FACES, type Pano } from '@/core/api/replies';
import type { PanoramaCommand, PanoramaEvent } from '@/core/bridge/panorama';

interface Props {
  /** A new object loads the pictures, even for the same panorama. */
  pano: Pano;
  onEvent: (event: PanoramaEvent) => void;
}

const faceUrlsOf = (panoId: string) =>
  Object.fromEntries(
    PANO_FACES.map((face) => [
      face,
      `${backendUrl}/pano/image?id=${encodeURIComponent(panoId)}&face=${face}`,
    ]),
  ) as PanoramaCommand['faceUrls'];

export function Panorama({ pano, onEvent }: Props) {
  const [page, setPage] = useState<{ send: (command: PanoramaCommand) => void }>();
  useEffect(() => page?.send({ pano, faceUrls: faceUrlsOf(pano.panoId) }), [page, pano]);
  return (
    <EmbeddedPage<PanoramaCommand, PanoramaEvent>
      page="panorama"
      title="Street view"
      onReady={(send) => {
        setPage({ send });
        return () => setPage(undefined);
      }}
      onEvent={onEvent}
    />
  );
}
