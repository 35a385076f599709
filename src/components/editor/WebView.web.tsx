import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebView as NativeWebView, WebViewMessageEvent, WebViewProps } from 'react-native-webview';

type Handle = Pick<NativeWebView, 'postMessage' | 'injectJavaScript' | 'requestFocus'>;

const BRIDGE = 'window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };';
const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

function pageFor({
  source,
  scrollEnabled,
  injectedJavaScriptBeforeContentLoaded = '',
}: WebViewProps): string {
  const scrolling = scrollEnabled === false ? '<style>html { overflow: hidden }</style>' : '';
  const prelude = `<script>${BRIDGE}</script><script>${injectedJavaScriptBeforeContentLoaded}</script>${scrolling}`;
  return (source as { html: string }).html.replace('<head>', () => `<head>${prelude}`);
}

/** As much of react-native-webview as tentap uses, on an iframe. Metro puts it in that library's place in a browser. */
export function WebView({ ref, ...props }: WebViewProps & { ref?: Ref<Handle> }): ReactNode {
  const { onMessage, onLoad, injectedJavaScript = '', accessibilityLabel } = props;
  const frame = useRef<HTMLIFrameElement>(null);
  const [page] = useState(() => pageFor(props));

  const [handle] = useState<Handle>(() => ({
    // Delivered within the tap that caused it: only then will a phone's browser raise its keyboard.
    postMessage: (data) =>
      queueMicrotask(() => {
        const inner = frame.current?.contentDocument?.defaultView;
        inner?.dispatchEvent(new inner.MessageEvent('message', { data }));
      }),
    injectJavaScript: (text) => {
      const inner = frame.current?.contentDocument;
      inner?.head.append(Object.assign(inner.createElement('script'), { text }));
    },
    requestFocus: () => frame.current?.contentWindow?.focus(),
  }));
  useImperativeHandle(ref, () => handle, [handle]);

  useEffect(() => {
    const relay = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow)
        onMessage?.({ nativeEvent: { data } } as WebViewMessageEvent);
    };
    window.addEventListener('message', relay);
    return () => window.removeEventListener('message', relay);
  }, [onMessage]);

  useEffect(() => {
    // A hidden page can be given the cursor, but Tab must pass it by.
    const skipIfHidden = ({ key }: KeyboardEvent): void => {
      if (key === 'Tab' && frame.current)
        frame.current.tabIndex = frame.current.closest('[aria-hidden=true]') ? -1 : 0;
    };
    window.addEventListener('keydown', skipIfHidden, true);
    return () => window.removeEventListener('keydown', skipIfHidden, true);
  }, []);

  const finishLoading = (): void => {
    handle.injectJavaScript(injectedJavaScript);
    onLoad?.({ nativeEvent: {} } as Parameters<typeof onLoad>[0]);
  };
  return (
    <View style={styles.fill}>
      <iframe
        ref={frame}
        title={accessibilityLabel}
        srcDoc={page}
        onLoad={finishLoading}
        style={FRAME_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
