import {
  BridgeExtension,
  CoreBridge,
  RichText,
  useEditorBridge,
  type EditorBridge,
} from '@10play/tentap-editor';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput } from 'react-native';
import type { PageCall, PageEvent } from '../../document/bridge';
import { EDITOR_PAGE } from '../../generated/editorPage';
import { i18n } from '../../i18n';
import type { PageLink } from '../../services/editor/pageLink';

interface CallSender {
  sendCall(call: PageCall): void;
}

function bridgeOptions(page: PageLink): Parameters<typeof useEditorBridge>[0] {
  const link = new BridgeExtension<unknown, CallSender, PageCall | PageEvent>({
    forceName: 'pageLink',
    extendEditorInstance: (sendCall) => ({ sendCall }),
    onEditorMessage: (event) => {
      page.receive(event as PageEvent);
      return true;
    },
  });
  return {
    customSource: EDITOR_PAGE,
    bridgeExtensions: [CoreBridge, link],
    theme: { webview: { backgroundColor: 'transparent' } },
  };
}

const isOwnPage = ({ url }: { url: string }): boolean => url === 'about:blank';

/** The editor page in tentap's WebView. Nothing that the user types renders it again. */
export default memo(function PageHost({ page }: { page: PageLink }): ReactNode {
  const [options] = useState(() => bridgeOptions(page));
  const [bridge] = useState(useEditorBridge(options) as EditorBridge & CallSender);
  const keyboardRaiser = useRef<TextInput>(null);

  useEffect(() => {
    const raiseKeyboard = (): void => {
      // tentap waits 100 ms on Android, and keys typed meanwhile would miss the page.
      if (Keyboard.isVisible()) return bridge.webviewRef.current?.requestFocus();
      // React Native would ignore this focus after one that was refused, as happens under another screen.
      keyboardRaiser.current?.blur();
      // Android raises its keyboard only for a native input, and then keeps it up as the page takes the focus.
      keyboardRaiser.current?.focus();
      bridge.focus(null);
    };
    return page.attach({ send: bridge.sendCall, raiseKeyboard });
  }, [page, bridge]);

  return (
    <>
      {Platform.OS === 'android' && <TextInput ref={keyboardRaiser} aria-hidden style={styles.unseen} />}
      <RichText
        editor={bridge}
        accessibilityLabel={i18n.t('editor.page')}
        textZoom={100}
        overScrollMode="never"
        allowsLinkPreview={false}
        autoManageStatusBarEnabled={false}
        setSupportMultipleWindows={false}
        onShouldStartLoadWithRequest={isOwnPage}
        onContentProcessDidTerminate={() => page.restart()}
        onRenderProcessGone={() => page.restart()}
      />
    </>
  );
});

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
