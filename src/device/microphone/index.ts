import { useAudioRecorder } from 'expo-audio';
import type { UseMicrophone } from './contract';

export const useMicrophone: UseMicrophone = useAudioRecorder;
