import type { Camera } from '@/core/camera/camera';

/** The view in the address bar. */
export interface Address {
  read(): Camera | null;
  write(camera: Camera): void;
  /** The user has opened another link, or edited the address. */
  onChange(listener: (camera: Camera) => void): void;
}

/** A phone has no address bar. */
export const address: Address = { read: () => null, write() {}, onChange() {} };
