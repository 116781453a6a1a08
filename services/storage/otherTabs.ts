/** Reports keys that another copy of the app has written. A phone runs only one copy. */
export function onWriteElsewhere(_listener: (key: string) => void): void {}
