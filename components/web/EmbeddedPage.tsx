import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { backendUrl } from '@/config/build';
import { pagePath } from '@/core/bridge/pages';

import map from './map.generated.json';
import panorama from './panorama.generated.json';
import { usePageBridge, type EmbeddedPageProps } from './usePageBridge';

const PAGES = { map, panorama };

/** Any other origin would be handed to the system's browser before we could refuse it. */
const EVERY_ORIGIN = ['*'];

/** Fills its parent with one of the pages under `pages/`, as if the backend had served it. */
export function EmbeddedPage<Command, Event>(props: EmbeddedPageProps<Command, Event>) {
  const { page, title } = props;
  const webView = useRef<WebView>(null);
  const source = useMemo(
    () => ({ html: PAGES[page].html, baseUrl: `${backendUrl}/${pagePath(page)}` }),
    [page],
  );
  const { copy, ready, receive, restart } = usePageBridge(props, (json) =>
    webView.current?.injectJavaScript(`window.postMessage(${JSON.stringify(json)}, '*'); true;`),
  );

  return (
    <WebView
      key={copy}
      ref={webView}
      testID={`${page}-page`}
      accessibilityLabel={title}
      source={source}
      style={styles.page}
      originWhitelist={EVERY_ORIGIN}
      // iOS also asks about the page's own load, which is the only one before it is ready.
      onShouldStartLoadWithRequest={() => !ready}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
