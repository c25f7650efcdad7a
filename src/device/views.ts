import type { ComponentType, Ref } from 'react';

import type { BarcodeFormat } from '../models/barcodeFormat';

/** A 135° gradient that fills its parent. It takes no children. */
export interface GradientProps {
  colors: readonly [string, string];
}

/**
 * Hides the app for as long as it is mounted: on iOS a blur over the whole
 * window, modals included; on Android an opaque view that fills its parent.
 */
export interface PrivacyCoverProps {
  colorScheme: 'light' | 'dark';
}

/** A camera view fills its parent. Mount it only with camera permission. */
export interface CameraViewProps {
  /** False stops the capture session. */
  isActive: boolean;
  isTorchOn: boolean;
  /** The camera is missing, or its session failed. */
  onError(error: Error): void;
}

export interface ScannedCode {
  text: string;
  /** iOS reports UPC-A as `ean13` with a leading zero. */
  format: BarcodeFormat;
}

export interface CodeScannerProps extends CameraViewProps {
  /** Read once, when the scanner mounts. */
  formats: readonly BarcodeFormat[];
  /** Called repeatedly while a code stays in view. */
  onCode(code: ScannedCode): void;
}

export interface TextScannerProps extends CameraViewProps {
  /** Called with the lines recognised in one frame, top to bottom. */
  onLines(lines: string[]): void;
}

export interface PhotoCameraHandle {
  /** Returns an upright JPEG. It writes no file. */
  capturePhoto(): Promise<Uint8Array>;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface PdfViewProps {
  uri: string;
  password?: string;
  onLoad(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange(pageNumber: number): void;
  /** `password` covers both a missing and a wrong password. */
  onError(reason: 'password' | 'unreadable'): void;
}

/** An inline wheel on iOS; on Android a dialog that opens when mounted. */
export interface DatePickerProps {
  /** A calendar date, YYYY-MM-DD. */
  value: string;
  colorScheme: 'light' | 'dark';
  onChange(value: string): void;
  /** The dialog closed, with or without a change. */
  onDismiss(): void;
}

/** Views that exist only as native components. */
export interface DeviceViews {
  Gradient: ComponentType<GradientProps>;
  PrivacyCover: ComponentType<PrivacyCoverProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
  TextScanner: ComponentType<TextScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
