// Adapters that are one or two library calls each.

import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { launchImageLibrary } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import type {
  AppLifecycle,
  Connectivity,
  DeepLinks,
  Haptics,
  ImagePicker,
  KeepAwake,
  Tokens,
  TokenStore,
} from '..';
import { Emitter } from '../Emitter';

const KEYCHAIN_SERVICE = { service: 'app.covey.traffic.tokens' };
const MAX_IMAGE_SIZE = 1600;

const HAPTIC_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
} as const;

// On iOS a visible app is `inactive` under a system prompt or Control Center.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export function createConnectivity(): Connectivity {
  // Otherwise NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const changes = new Emitter<boolean>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      changes.emit(isOnline);
    }
  });
  return { isOnline: () => isOnline, onOnlineChange: changes.subscribe };
}

export const deepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  },
};

export const haptics: Haptics = {
  trigger: pattern => HapticFeedback.trigger(HAPTIC_TYPES[pattern]),
};

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets, didCancel, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_IMAGE_SIZE,
      maxHeight: MAX_IMAGE_SIZE,
      quality: 0.9,
      includeBase64: true,
      // Converts HEIC, which the server does not read, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const { uri, type, base64 } = assets?.[0] ?? {};
    if (!uri || !type || !base64) {
      throw new Error(`launchImageLibrary returned no image: ${errorCode}`);
    }
    return { uri, mimeType: type, base64 };
  },
};

export function createKeepAwake(): KeepAwake {
  const locks = new Set<symbol>();
  return {
    acquire() {
      const lock = Symbol('keepAwake');
      locks.add(lock);
      activateKeepAwake();
      return () => {
        if (locks.delete(lock) && locks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}

export const tokenStore: TokenStore = {
  async getTokens() {
    const credentials = await Keychain.getGenericPassword(KEYCHAIN_SERVICE);
    return credentials ? (JSON.parse(credentials.password) as Tokens) : null;
  },
  async setTokens(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      ...KEYCHAIN_SERVICE,
      // A drive refreshes its token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearTokens() {
    await Keychain.resetGenericPassword(KEYCHAIN_SERVICE);
  },
};
