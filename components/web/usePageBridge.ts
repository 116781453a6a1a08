import { useEffect, useEffectEvent, useState } from 'react';

import type { PageMessage, PageName } from '@/core/bridge/pages';
import type { Release } from '@/services/store';

export interface EmbeddedPageProps<Command, Event> {
  page: PageName;
  /** The accessible name. */
  title: string;
  /**
   * Called each time a copy of the page has loaded, so send it all that it should show. What this
   * returns is called when that copy is gone.
   */
  onReady: (send: (command: Command) => void) => Release | void;
  onEvent: (event: Event) => void;
}

/** The part of `EmbeddedPage` that is the same for a WebView and an iframe. */
export function usePageBridge<Command, Event>(
  { onReady, onEvent }: EmbeddedPageProps<Command, Event>,
  post: (json: string) => void,
) {
  const [{ copy, ready }, setPage] = useState({ copy: 0, ready: false });

  const connect = useEffectEvent(() => onReady((command) => post(JSON.stringify(command))));
  useEffect(() => (ready ? connect() : undefined), [ready, copy]);

  const restart = () => setPage({ copy: copy + 1, ready: false });

  function receive(json: string): void {
    const message = JSON.parse(json) as PageMessage<Event>;
    if (message.kind === 'event') onEvent(message.event);
    // A second `ready` is from a page that reloaded by itself and has lost its state.
    else if (message.kind === 'restart' || ready) restart();
    else setPage({ copy, ready: true });
  }

  /** `copy` is the key for the element that holds the page. */
  return { copy, ready, receive, restart };
}
