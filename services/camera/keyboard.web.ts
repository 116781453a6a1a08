/** A phone's browser lays its keyboard over the page, and shrinks only the visual viewport. */
export function watchKeyboard(onChange: (topPx: number) => void): void {
  const viewport = window.visualViewport;
  viewport?.addEventListener('resize', () => {
    const isOpen = viewport.scale === 1 && viewport.height < window.innerHeight - 1;
    onChange(isOpen ? viewport.offsetTop + viewport.height : Infinity);
  });
}
