// Fakes of the small device services.

import type {
  AppLifecycle,
  Connectivity,
  DeepLinks,
  FileExporter,
  HapticPattern,
  Haptics,
  ImagePicker,
  KeepAwake,
  PickedImage,
  TextFile,
  Unsubscribe,
} from '../../src/platform';
import { Emitter } from '../../src/platform/Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly changes = new Emitter<boolean>();

  onForegroundChange = this.changes.subscribe;

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}

export class FakeConnectivity implements Connectivity {
  private hasNetwork = true;
  private readonly changes = new Emitter<boolean>();

  onOnlineChange = this.changes.subscribe;

  isOnline(): boolean {
    return this.hasNetwork;
  }

  setOnline(isOnline: boolean): void {
    this.hasNetwork = isOnline;
    this.changes.emit(isOnline);
  }
}

export class FakeDeepLinks implements DeepLinks {
  initialUrl: string | null = null;
  private readonly urls = new Emitter<string>();

  onUrl = this.urls.subscribe;

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl);
  }

  openUrl(url: string): void {
    this.urls.emit(url);
  }
}

export class FakeFileExporter implements FileExporter {
  readonly exportedFiles: TextFile[] = [];

  exportCsv(file: TextFile): Promise<void> {
    this.exportedFiles.push(file);
    return Promise.resolve();
  }
}

export class FakeHaptics implements Haptics {
  readonly triggeredPatterns: HapticPattern[] = [];

  trigger(pattern: HapticPattern): void {
    this.triggeredPatterns.push(pattern);
  }
}

export class FakeImagePicker implements ImagePicker {
  /** What the user picks; null cancels. */
  image: PickedImage | null = null;

  pickImage(): Promise<PickedImage | null> {
    return Promise.resolve(this.image);
  }
}

export class FakeKeepAwake implements KeepAwake {
  private readonly locks = new Set<symbol>();

  get isAwake(): boolean {
    return this.locks.size > 0;
  }

  acquire(): Unsubscribe {
    const lock = Symbol('keepAwake');
    this.locks.add(lock);
    return () => {
      this.locks.delete(lock);
    };
  }
}
