import type { PageCall, PageCalls, PageEvent, PageEvents } from '../src/document/bridge';

declare const ReactNativeWebView: { postMessage(message: string): void };

export function tellHost<Type extends keyof PageEvents>(type: Type, payload: PageEvents[Type]): void {
  ReactNativeWebView.postMessage(JSON.stringify({ type, payload } satisfies PageEvent<Type>));
}

export function answerCalls(calls: PageCalls): void {
  let lastSerial = 0;
  const answer = (event: Event): void => {
    const call: Partial<PageCall> = JSON.parse((event as MessageEvent<string>).data).payload ?? {};
    const { serial = 0, name, argument } = call;
    // tentap's own messages have no serial, and Android delivers each message twice.
    if (!name || serial <= lastSerial) return;
    lastSerial = serial;
    try {
      tellHost('answer', { serial, result: calls[name](argument as never) });
    } catch (error) {
      tellHost('answer', { serial, failure: String(error) });
    }
  };
  // iOS delivers to the window, Android to the document.
  window.addEventListener('message', answer);
  document.addEventListener('message', answer);
}
