import type { TakeBackButton } from './contract';

const takers: (() => void)[] = [];

/** How many of the app's own history entries lie behind. Each taker needs one, for Back to stay in the app. */
let depth: number = history.state ?? 0;

window.addEventListener('keydown', ({ key }) => key === 'Escape' && takers.at(-1)?.(), { capture: true });

window.addEventListener('popstate', ({ state }) => {
  const depthBefore = depth;
  depth = state ?? 0;
  if (depth >= depthBefore) return;
  const taker = takers.at(-1);
  if (taker) taker();
  else history.go(-depth - 1);
});

export const takeBackButton: TakeBackButton = (onBack) => {
  takers.push(onBack);
  while (depth < takers.length) history.pushState(++depth, '');
  return () => void takers.splice(takers.indexOf(onBack), 1);
};
