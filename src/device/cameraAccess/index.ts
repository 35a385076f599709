import { Camera } from 'expo-camera';
import type { MayFilm } from './contract';

export const mayFilm: MayFilm = async () => (await Camera.requestCameraPermissionsAsync()).granted;
