import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from './appServices';

export function HtmlView({ html }: HtmlViewProps): ReactElement {
  // Inline HTML needs the '*' origin. The scoreboard has no links to follow.
  return <WebView source={{ html }} originWhitelist={['*']} javaScriptEnabled={false} dataDetectorTypes={['none']} />;
}
