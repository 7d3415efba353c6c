import type { ComponentType, Ref } from 'react';

import type { Size } from '@/domain/projection/viewport';

export interface PictureViewProps {
  /** Called once the picture is drawn. */
  onDisplay: () => void;
}

/** A still picture that exists only in memory. */
export interface CameraPicture {
  /** Fills a parent of the preview's size with the framing that the preview had. */
  PictureView: ComponentType<PictureViewProps>;
  /** Frees the pixels. `PictureView` must not be rendered afterwards. */
  releasePicture: () => void;
}

export interface PictureRequest {
  previewSize: Size;
  /** Clockwise roll of the interface, which nears ±90° under rotation lock. */
  rollDeg: number;
}

export interface CameraHandle {
  /** May stay pending forever when it is called before `onReady`. */
  takePicture: (request: PictureRequest) => Promise<CameraPicture>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  /** Android calls neither callback while another app holds the camera. */
  onError: () => void;
}

/** Fills its parent with the center crop of the rear camera, which runs while it is mounted. */
export type CameraPreviewComponent = ComponentType<CameraPreviewProps>;
