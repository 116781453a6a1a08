/** Reports keys that the app has written in another tab. */
export function onWriteElsewhere(listener: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => key !== null && listener(key));
}
