/** What the camera's owner and a map engine say to each other. All of it survives JSON. */
import type { Camera, Insets } from './camera';

export type Motion =
  /** `fly` arcs out and in; `reframe` is a `fly` that keeps the pace of a flight under way. */
  | { style: 'jump' | 'ease' | 'fly' | 'reframe' }
  /** At a steady speed, to keep up with a moving marker. */
  | { style: 'glide'; durationMs: number };

export type CameraCommand =
  /** `touchesHeard` echoes the last `touched` event's count, to tell a move that crossed a touch. */
  | { type: 'move'; id: number; to: Camera; padding: Insets; motion: Motion; touchesHeard: number }
  /** Changes the padding, and so the centre, while the picture stays where it is. */
  | { type: 'pad'; id: number; padding: Insets };

export type CameraEvent =
  /** The engine has started, or started again, and waits to be told where to look. */
  | { type: 'ready' }
  /** A finger came down, which ends any flight. */
  | { type: 'touched'; count: number }
  /** `id` is that of the last command received, so that a late event can be told from a new one. */
  | { type: 'moved'; id: number; camera: Camera; byHand: boolean }
  | { type: 'rested'; id: number; camera: Camera };

export interface CameraEngine {
  send(command: CameraCommand): void;
}

export type EngineName = 'builtIn' | 'google';
