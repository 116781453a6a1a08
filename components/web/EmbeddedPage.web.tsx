import { useEffect, useEffectEvent, useRef } from 'react';

import { pagePath } from '@/core/bridge/pages';

import { usePageBridge, type EmbeddedPageProps } from './usePageBridge';

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** After a click on a page its frame gets the keys, but Escape is the app's back button. */
function passOnEscape({ key }: KeyboardEvent) {
  if (key === 'Escape') document.dispatchEvent(new KeyboardEvent('keyup', { key }));
}

/** Fills its parent with one of the pages under `pages/`, served beside the app's own files. */
export function EmbeddedPage<Command, Event>(props: EmbeddedPageProps<Command, Event>) {
  const frame = useRef<HTMLIFrameElement>(null);
  const { copy, receive } = usePageBridge(props, (json) =>
    frame.current?.contentWindow?.postMessage(json, window.origin),
  );

  const onMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frame.current?.contentWindow && typeof data === 'string') receive(data);
  });
  useEffect(() => {
    const listener = (event: MessageEvent) => onMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      key={copy}
      ref={frame}
      name={props.page}
      title={props.title}
      src={`/${pagePath(props.page)}`}
      style={FILL}
      onLoad={() => frame.current?.contentDocument?.addEventListener('keyup', passOnEscape)}
    />
  );
}
