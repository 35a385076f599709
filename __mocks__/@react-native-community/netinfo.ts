export const network = { isConnected: true as boolean | null };

let probesGoogle = true;

export default {
  configure: ({ reachabilityShouldRun = () => true }) => void (probesGoogle = reachabilityShouldRun()),
  refresh: async () => {
    if (probesGoogle) throw new Error('The reachability probe made a request');
    // With the probe off, reachability can be false while online.
    return { isConnected: network.isConnected, isInternetReachable: false };
  },
};
