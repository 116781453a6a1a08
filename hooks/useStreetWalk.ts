import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Pano } from '@/core/api/replies';
import type { PanoRequest } from '@/core/api/requests';
import type { PanoramaEvent } from '@/core/bridge/panorama';
import type { LatLon } from '@/core/geo/point';

type Status = 'loading' | 'shown' | 'failed' | 'unsupported';

/**
 * The panorama nearest to `start`, then each one that the user steps to. The replies stay out of
 * the query cache, since Google's terms let only their ids be kept.
 */
export function useStreetWalk(start: LatLon, onNoImagery: (atStart: boolean) => void) {
  const { api } = useServices();
  const [request, setRequest] = useState<PanoRequest>(start);
  const [status, setStatus] = useState<Status>('loading');
  /** What the page is to show, and what it is showing until that has loaded. */
  const [wanted, setWanted] = useState<Pano>();
  const [shown, setShown] = useState<Pano>();

  const takeReply = useEffectEvent((pano: Pano | null) => {
    if (pano) return setWanted({ ...pano });
    if (shown) setStatus('shown');
    onNoImagery(!shown);
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    api.pano(request, signal).then(
      (reply) => signal.aborted || takeReply('none' in reply ? null : reply),
      () => signal.aborted || setStatus('failed'),
    );
    return () => controller.abort();
  }, [api, request]);

  function load(next: PanoRequest) {
    setStatus('loading');
    setRequest({ ...next });
  }

  function onPageEvent(event: PanoramaEvent) {
    // Each panorama is six billed pictures, so a second tap doesn't start a second load.
    if (event.type === 'step' && status !== 'loading')
      load({ id: event.panoId, from: shown?.panoId });
    if (event.type === 'shown') setShown(wanted);
    if (event.type !== 'step') setStatus(event.type);
  }

  return { status, wanted, shown, onPageEvent, retry: () => load(request) };
}
