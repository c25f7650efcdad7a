import { useEffect, useImperativeHandle } from 'react';

import type {
  CodeScannerProps,
  DatePickerProps,
  DeviceViews,
  PdfViewProps,
  PhotoCameraProps,
  PrivacyCoverProps,
  ScannedCode,
  TextScannerProps,
} from '../../src/device/views';

interface ViewProps {
  PrivacyCover: PrivacyCoverProps;
  CodeScanner: CodeScannerProps;
  TextScanner: TextScannerProps;
  PhotoCamera: PhotoCameraProps;
  PdfView: PdfViewProps;
  DatePicker: DatePickerProps;
}

function useMountedProps<Name extends keyof ViewProps>(
  mounted: Partial<ViewProps>,
  name: Name,
  props: ViewProps[Name],
): null {
  useEffect(() => {
    mounted[name] = props;
    return () => {
      delete mounted[name];
    };
  });
  return null;
}

/**
 * The views draw nothing. A test reads their props and calls their callbacks,
 * inside `act`, as the native view would.
 */
export function createFakeViews() {
  const mounted: Partial<ViewProps> = {};

  /** Throws unless the view is mounted. */
  function getProps<Name extends keyof ViewProps>(name: Name) {
    const props = mounted[name];
    if (!props) {
      throw new Error(`view ${name} is not mounted`);
    }
    return props;
  }

  const controls = {
    /** The current props of each mounted view. */
    mounted,
    getProps,
    /** What `capturePhoto` returns. Null makes it reject. */
    photoBytes: Uint8Array.of(
      0xff,
      0xd8,
      0xff,
      0xe0,
      0xff,
      0xd9,
    ) as Uint8Array | null,
    /** One frame. An inactive scanner, or one for other formats, ignores it. */
    scanCode(code: ScannedCode) {
      const { isActive, formats, onCode } = getProps('CodeScanner');
      if (isActive && formats.includes(code.format)) {
        onCode(code);
      }
    },
    /** One frame. An inactive scanner ignores it. */
    scanLines(lines: string[]) {
      const { isActive, onLines } = getProps('TextScanner');
      if (isActive) {
        onLines(lines);
      }
    },
    failCamera() {
      const { onError } =
        mounted.CodeScanner ?? mounted.TextScanner ?? getProps('PhotoCamera');
      onError(new Error('capture session failed'));
    },
  };

  async function capturePhoto() {
    if (!controls.photoBytes) {
      throw new Error('capturePhoto failed: photoBytes is null');
    }
    return controls.photoBytes.slice();
  }

  const views: DeviceViews = {
    Gradient: () => null,
    PrivacyCover: props => useMountedProps(mounted, 'PrivacyCover', props),
    CodeScanner: props => useMountedProps(mounted, 'CodeScanner', props),
    TextScanner: props => useMountedProps(mounted, 'TextScanner', props),
    PdfView: props => useMountedProps(mounted, 'PdfView', props),
    DatePicker: props => useMountedProps(mounted, 'DatePicker', props),
    PhotoCamera(props: PhotoCameraProps) {
      useImperativeHandle(props.ref, () => ({ capturePhoto }));
      return useMountedProps(mounted, 'PhotoCamera', props);
    },
  };

  return Object.assign(controls, views);
}
