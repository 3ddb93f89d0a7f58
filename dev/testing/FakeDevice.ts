import { randomUUID } from 'node:crypto';

import type { DeviceServices, Unsubscribe } from '@/services/appServices';

export class FakeDevice implements DeviceServices {
  readonly vibrations: string[] = [];
  readonly sounds: string[] = [];
  readonly openedUrls: string[] = [];
  clipboardText = '';
  keepAwakeCount = 0;
  isRotationAllowed = true;
  private isOnline = true;
  private readonly connectionListeners = new Set<(isOnline: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectionListeners.forEach((listener) => listener(isOnline));
  }

  returnToForeground(): void {
    this.foregroundListeners.forEach((listener) => listener());
  }

  createUuid(): string {
    return randomUUID();
  }

  vibrate(pattern: string): void {
    this.vibrations.push(pattern);
  }

  playSound(sound: string): void {
    this.sounds.push(sound);
  }

  keepScreenAwake(): Unsubscribe {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  }

  setRotationAllowed(isAllowed: boolean): void {
    this.isRotationAllowed = isAllowed;
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
    this.connectionListeners.add(listener);
    listener(this.isOnline);
    return () => this.connectionListeners.delete(listener);
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  hideSplashScreen(): void {}
}
