import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

/**
 * Loads a component's code when it is first shown, and after a failure when it is next shown.
 * With `lazy`, React would hold it back for 300 ms, and never try again.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): (props: Props) => ReactNode {
  const useLoaded = create<{ Loaded?: ComponentType<Props> }>(() => ({}));
  return function OnDemand(props) {
    const { Loaded } = useLoaded();
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!Loaded) load().then((code) => useLoaded.setState({ Loaded: code.default }), setFailure);
    }, [Loaded]);
    if (failure) throw failure;
    return Loaded && <Loaded {...props} />;
  };
}
