/** The part of Pannellum that this page uses. Its script defines a global. */
interface PannellumViewer {
  on(event: 'load' | 'error', listener: () => void): void;
  getYaw(): number;
  getPitch(): number;
  getHfov(): number;
  destroy(): void;
}

declare const pannellum: {
  viewer(container: HTMLElement, config: Record<string, unknown>): PannellumViewer;
};

declare module 'pannellum';
