/** Stands in for react-native-webview, and lets a test play the page inside it. */
import { act } from '@testing-library/react-native';
import { Component } from 'react';
import { View } from 'react-native';

import type { PageName } from '@/core/bridge/pages';

const mounted = new Set<WebView>();

export class WebView extends Component<any> {
  commands = [];

  componentDidMount() {
    mounted.add(this);
  }

  componentWillUnmount() {
    mounted.delete(this);
  }

  /** Runs the script as a WebView would, so that a badly quoted message fails the test. */
  injectJavaScript(script: string) {
    const window = { postMessage: (json) => this.commands.push(JSON.parse(json)) };
    new Function('window', script)(window);
  }

  render() {
    return <View testID={this.props.testID} accessibilityLabel={this.props.accessibilityLabel} />;
  }
}

/** The copy of a page that is mounted now. After `kill`, ask again for its replacement. */
export function embeddedPage(name: PageName) {
  const view = [...mounted].find(({ props }) => props.testID === `${name}-page`);
  if (!view) throw new Error(`The ${name} page is not mounted.`);
  const post = (message) =>
    act(() => view.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  return {
    /** What the app has sent to this copy, oldest first. */
    commands: view.commands,
    baseUrl: view.props.source.baseUrl as string,
    load: () => post({ kind: 'ready' }),
    emit: (event) => post({ kind: 'event', event }),
    askForRestart: () => post({ kind: 'restart' }),
    kill: () => act(() => view.props.onRenderProcessGone({ nativeEvent: { didCrash: false } })),
    mayNavigateTo: (url: string): boolean => view.props.onShouldStartLoadWithRequest({ url }),
  };
}
