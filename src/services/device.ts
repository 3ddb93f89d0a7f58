import {
  addEventListener as addConnectionListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, Linking, Vibration } from 'react-native';

import type { DeviceServices } from './appServices';

const SOUND_ASSETS = {
  long: require('../../assets/sounds/long-signal.wav') as number,
  short: require('../../assets/sounds/short-signal.wav') as number,
};

type Sound = keyof typeof SOUND_ASSETS;

const playersBySound: Partial<Record<Sound, AudioPlayer>> = {};

async function playSound(sound: Sound): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = (playersBySound[sound] ??= createAudioPlayer(SOUND_ASSETS[sound]));
  await player.seekTo(0);
  player.play();
}

/** None of these operations may interrupt recording, so a failure is only logged. */
function logFailure(operationName: string, operation: Promise<unknown>): void {
  operation.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}

export const device: DeviceServices = {
  createUuid: randomUUID,

  vibrate(pattern) {
    if (pattern === 'signal') Vibration.vibrate();
    else if (pattern === 'finish') logFailure('impactAsync', impactAsync(ImpactFeedbackStyle.Heavy));
    else logFailure('notificationAsync', notificationAsync(NotificationFeedbackType.Warning));
  },

  playSound: (sound) => logFailure('playSound', playSound(sound)),

  keepScreenAwake() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    logFailure('activateKeepAwakeAsync', activation);
    return () =>
      logFailure(
        'deactivateKeepAwake',
        activation.then(() => deactivateKeepAwake(tag)),
      );
  },

  setRotationAllowed(isAllowed) {
    logFailure('lockAsync', lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP));
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  subscribeToConnection(listener) {
    // The reachability test polls an internet host, and would report a club's own network as offline.
    configureNetInfo({ reachabilityShouldRun: () => false });
    return addConnectionListener(({ isConnected }) => listener(isConnected !== false));
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  hideSplashScreen,
};
