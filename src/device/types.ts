import type { ComponentType, Ref } from 'react';

// Each interface is the raw library call and no more, so that everything above it is shared code.

/** AsyncStorage. `multiSet` is not atomic on iOS. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore. Keys hold only letters, digits, ".", "-" and "_". */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  name: string;
  signal: AbortSignal;
  onProgress(bytesWritten: number): void;
}

/**
 * The app's own documents folder. Names are relative paths, since iOS moves that folder on update.
 * Whatever writes a name creates its folders and replaces what was there.
 */
export interface Files {
  /** Null when there is no such file. */
  size(name: string): Promise<number | null>;
  read(name: string): Promise<Uint8Array>;
  /** Not atomic. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Moves a file in from where the camera or the image library left it. */
  adopt(uri: string, name: string): Promise<void>;
  /** Neither removal minds if nothing is there. */
  remove(name: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** The base names of the files directly inside. */
  list(folder: string): Promise<string[]>;
  md5(name: string): Promise<string>;
  /** An address that an image or the viewer can show. */
  uri(name: string, mime: string): Promise<string>;
  /** Reads a part of a file, as base64, for the viewer. */
  readBase64(name: string, offset: number, length: number): Promise<string>;
  appendToForm(form: FormData, field: string, name: string, mime: string): Promise<void>;
  /** Resolves with the HTTP status, or rejects with no reply. Either may leave a partial file. */
  download(download: Download): Promise<number>;
  freeBytes(): Promise<number>;
  /** Offers the file to other apps, under the name that people know it by. */
  share(name: string, file: { mime: string; title: string }): Promise<void>;
}

/** Photos come as the addresses of temporary files. */
export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Null when the person backs out. */
  takePhoto(): Promise<string | null>;
  pickPhotos(limit: number): Promise<string[]>;
  /** What the camera returned after Android killed the app behind it. */
  pendingPhotos(): Promise<string[]>;
}

/** A decoded image, already turned upright. */
export interface OpenImage {
  width: number;
  height: number;
  /** Writes a temporary JPEG with no EXIF, scaled to the one side given, and returns its address. */
  saveJpeg(resize: { width: number } | { height: number } | null, quality: number): Promise<string>;
  /** Also deletes the temporary file that was opened. */
  release(): void;
}

export interface Images {
  open(uri: string): Promise<OpenImage>;
}

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  takenAtMs: number;
  mocked: boolean;
}

export interface Location {
  requestPermission(): Promise<boolean>;
  servicesEnabled(): Promise<boolean>;
  /** May reject, hang for ever, or give an old fix. */
  currentFix(): Promise<Fix>;
}

/** What the system believes. It starts a sync and never prevents one. */
export interface Network {
  /** Also calls the listener with the present state. Returns a function that unsubscribes. */
  subscribe(listener: (connected: boolean, onWifi?: boolean) => void): () => void;
}

export interface System {
  /** Such as "Pixel 8", for an admin's list of devices. */
  deviceName: string;
  /** BCP 47 tags such as "es-MX", most preferred first. */
  locales: readonly string[];
  subscribeToForeground(listener: (inForeground: boolean) => void): () => void;
  openSettings(): Promise<void>;
}

export interface Background {
  /**
   * Has the system do this work now and then while the app is off screen. Call it as the bundle
   * loads: Android then mounts no screen. The work resolves with whether it succeeded.
   */
  schedule(work: () => Promise<boolean>): void;
}

export interface Time {
  now(): number;
  /** Returns a function that cancels the call. */
  after(delayMs: number, callback: () => void): () => void;
}

export interface Crypto {
  randomBytes(length: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<string>;
}

export interface ScannerProps {
  /** May be called again and again for one code. */
  onScan(text: string): void;
}

export interface ViewerHandle {
  postMessage(message: string): void;
}

/** A WebView. The page talks back through `window.ReactNativeWebView.postMessage`. */
export interface ViewerProps {
  html: string;
  label: string;
  onMessage(message: string): void;
  onCrash(): void;
  ref?: Ref<ViewerHandle>;
}

/** What the services need. It has no React in it, so the same services run in Node. */
export interface Device {
  storage: Storage;
  secrets: Secrets;
  files: Files;
  camera: Camera;
  images: Images;
  location: Location;
  network: Network;
  system: System;
  background: Background;
  time: Time;
  crypto: Crypto;
}

export interface DeviceViews {
  Scanner: ComponentType<ScannerProps>;
  Viewer: ComponentType<ViewerProps>;
}
