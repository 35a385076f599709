import type { TakeBackButton } from './contract';

const takers: (() => void)[] = [];

window.addEventListener('keydown', ({ key }) => key === 'Escape' && takers.at(-1)?.(), { capture: true });

export const takeBackButton: TakeBackButton = (onBack) => {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
};
