// Storage and file services backed by the browser.

import type {
  FileExporter,
  ImagePicker,
  KeyValueStore,
  PickedImage,
  Tokens,
  TokenStore,
} from '../../src/platform';
import { TOKENS_KEY } from './storageKeys';

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
};

export const tokenStore: TokenStore = {
  async getTokens() {
    const json = await keyValueStore.getItem(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  setTokens: tokens =>
    keyValueStore.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: () => keyValueStore.removeItem(TOKENS_KEY),
};

export const fileExporter: FileExporter = {
  exportCsv({ fileName, content }) {
    const link = document.createElement('a');
    link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
};

function readImage(file: File): Promise<PickedImage> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const uri = reader.result as string;
      const base64 = uri.slice(uri.indexOf(',') + 1);
      resolve({ uri, base64, mimeType: file.type });
    };
    reader.onerror = () => reject(new Error(`Cannot read ${file.name}`));
    reader.readAsDataURL(file);
  });
}

export const imagePicker: ImagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? readImage(file) : null);
      };
      input.click();
    }),
};
