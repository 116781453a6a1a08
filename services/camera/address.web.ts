import { formatHash, parseHash } from '@/core/camera/hash';

import type { Address } from './address';

export const address: Address = {
  read: () => parseHash(location.hash),
  // Replaced, not pushed, so that Back leaves the app instead of replaying every pan.
  write: (camera) => history.replaceState(history.state, '', formatHash(camera)),
  onChange(listener) {
    window.addEventListener('hashchange', ({ newURL }) => {
      const camera = parseHash(new URL(newURL).hash);
      if (camera) listener(camera);
    });
  },
};
