/** A page's side of the bridge to `EmbeddedPage`, in a WebView or an iframe. */
import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';

import type { PageMessage } from '@/core/bridge/pages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(json: string): void };
  }
}

export interface App<Event> {
  emit(event: Event): void;
  /** Has the app replace this page with a fresh copy and send its state again. */
  restart(): void;
}

function post(message: PageMessage<unknown>): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, window.origin);
}

/** Starts listening, and tells the app that it may send commands. */
export function connectToApp<Command, Event>(onCommand: (command: Command) => void): App<Event> {
  window.addEventListener('message', ({ source, data }) => {
    // A WebView's page is its own parent, and the app's injected script posts from inside it.
    if (source !== window.parent) return;
    // Other scripts post here too, such as a browser's extensions.
    const command: unknown = attempt(JSON.parse, data);
    if (isPlainObject(command)) onCommand(command as Command);
  });
  post({ kind: 'ready' });
  return {
    emit: (event) => post({ kind: 'event', event }),
    restart: () => post({ kind: 'restart' }),
  };
}
