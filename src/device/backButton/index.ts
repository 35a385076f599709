import { BackHandler } from 'react-native';
import type { TakeBackButton } from './contract';

export const takeBackButton: TakeBackButton = (onBack) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};
