import { create } from 'zustand';

const useLastLink = create<{ url: string | null }>(() => ({ url: null }));

export const openLink = (url: string | null) => useLastLink.setState({ url });

export const createURL = (path: string) => `allonenote://${path}`;

/** The link that last opened the app. It stays until the next one. */
export const useLinkingURL = () => useLastLink().url;
