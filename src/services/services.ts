import type { ComponentType } from "react";
import type { HostInstance } from "react-native";

import type { AssetReader } from "./asset-reader";
import type { FileStorage } from "./file-storage";
import type { HtmlViewProps } from "./html-view";
import type { LocationProvider } from "./location-provider";
import type { UsageSink } from "./usage-sink";

export interface AppConfig {
  appVersion: string;
  /** An https URL, or null if content updates are off. */
  contentBundleUrl: string | null;
}

export interface BundleClient {
  /** Rejects on a timeout, a network error, an HTTP error status or an oversized body. */
  downloadBundle: (url: string) => Promise<string>;
}

interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export interface Clock {
  getNow: () => Date;
}

interface CryptoProvider {
  createUuid: () => string;
  /** Resolves to the lowercase hex digest of the UTF-8 encoding of `text`. */
  computeSha256: (text: string) => Promise<string>;
}

export interface Dialer {
  /** Resolves to false if the device cannot place calls. It never rejects. */
  dialNumber: (phoneNumber: string) => Promise<boolean>;
}

export interface FontLoader {
  loadFonts: () => Promise<void>;
}

export interface Haptics {
  playImpact: () => void;
  playSuccess: () => void;
}

export interface LinkOpener {
  /** Resolves to false if no app opened `url`. It never rejects. */
  openLink: (url: string) => Promise<boolean>;
}

interface LocaleProvider {
  /** Returns the ISO 639 code of the device's first preferred language. */
  getLanguageCode: () => string | null;
}

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  subscribe: (onChange: (isOffline: boolean) => void) => () => void;
}

export interface ScreenReader {
  moveFocus: (element: HostInstance) => void;
}

export interface SpeechPlayer {
  /** Resolves to the id of an installed Korean voice, or null. It never rejects. */
  findKoreanVoice: () => Promise<string | null>;
  speakKorean: (text: string, voiceId: string) => void;
  stopSpeech: () => void;
}

interface SplashScreenController {
  preventAutoHide: () => void;
  hide: () => void;
}

/** The system's text size setting. */
export interface TextSize {
  getFontScale: () => number;
  /** Returns a function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire: () => () => void;
}

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  appConfig: AppConfig;
  assetReader: AssetReader;
  bundleClient: BundleClient;
  clipboard: Clipboard;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  dialer: Dialer;
  fileStorage: FileStorage;
  fontLoader: FontLoader;
  haptics: Haptics;
  HtmlView: ComponentType<HtmlViewProps>;
  linkOpener: LinkOpener;
  localeProvider: LocaleProvider;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  screenReader: ScreenReader;
  speechPlayer: SpeechPlayer;
  splashScreen: SplashScreenController;
  textSize: TextSize;
  usageSink: UsageSink;
  wakeLock: WakeLock;
}
