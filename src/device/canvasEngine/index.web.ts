import type { LoadCanvasEngine } from './contract';

export const loadCanvasEngine: LoadCanvasEngine = async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file: string) => `/skia/${file}` });
};
