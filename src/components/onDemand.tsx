import { once } from 'es-toolkit/function';
import type { ComponentType, ReactNode } from 'react';
import { create } from 'zustand';

/** Loads a component's code when it is first shown. With `lazy`, React would then hold it back for 300 ms. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): (props: Props) => ReactNode {
  const useLoaded = create<{ Loaded?: ComponentType<Props>; failure?: unknown }>(() => ({}));
  const start = once(() =>
    load().then(
      (code) => useLoaded.setState({ Loaded: code.default }),
      (failure: unknown) => useLoaded.setState({ failure }),
    ),
  );
  return function OnDemand(props) {
    const { Loaded, failure } = useLoaded();
    if (failure) throw failure;
    void start();
    return Loaded && <Loaded {...props} />;
  };
}
