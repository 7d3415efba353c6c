import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle } from '@/services/camera-preview';

import { ExpoCameraPreview } from './expo-camera-preview';

const mockTakePictureAsync = jest.fn();

jest.mock('expo-image', () => ({ Image: () => null }));
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual<typeof import('react')>('react').Component {
    takePictureAsync = mockTakePictureAsync;
    override render() {
      return null;
    }
  },
}));

const PORTRAIT_PREVIEW = { width: 390, height: 844 };
const PORTRAIT_PICTURE = { width: 3000, height: 4000 };
const LANDSCAPE_PICTURE = { width: 4000, height: 3000 };

function renderPreview() {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<ExpoCameraPreview {...props} />);
  return { ...props, camera: props.ref.current as CameraHandle };
}

async function takeAndRenderPicture(pictureSize = PORTRAIT_PICTURE, rollDeg = 0) {
  const pictureRef = { ...pictureSize, release: jest.fn() };
  mockTakePictureAsync.mockResolvedValue(pictureRef);
  const { camera } = renderPreview();
  const picture = await camera.takePicture({ previewSize: PORTRAIT_PREVIEW, rollDeg });
  render(<picture.PictureView onDisplay={jest.fn()} />);
  return { picture, pictureRef, imageProps: screen.UNSAFE_getByType(Image).props };
}

test.each(['zoom', 'ratio'])('the preview leaves %s unset', (propName) => {
  renderPreview();

  expect(screen.UNSAFE_getByType(CameraView).props).not.toHaveProperty(propName);
});

if (Platform.OS === 'android') {
  test("the picture's bitmap fits the 100 MB that an Android canvas can draw", () => {
    renderPreview();

    const [width, height] = screen.UNSAFE_getByType(CameraView).props.pictureSize.split('x');

    expect(width * height * 4).toBeLessThan(100 * 2 ** 20);
  });
} else {
  test('the preview leaves pictureSize unset', () => {
    renderPreview();

    expect(screen.UNSAFE_getByType(CameraView).props.pictureSize).toBeUndefined();
  });
}

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
] as const)('the %s event calls %s', (eventName, callbackName) => {
  const preview = renderPreview();

  fireEvent(screen.UNSAFE_getByType(CameraView), eventName);

  expect(preview[callbackName]).toHaveBeenCalledTimes(1);
});

test('a picture is taken and drawn without a file or a cache entry', async () => {
  const { pictureRef, imageProps } = await takeAndRenderPicture();

  expect(mockTakePictureAsync).toHaveBeenLastCalledWith({ pictureRef: true, shutterSound: false });
  expect(imageProps).toMatchObject({ source: pictureRef, cachePolicy: 'none' });
});

test('releasePicture frees the native picture', async () => {
  const { picture, pictureRef } = await takeAndRenderPicture();

  picture.releasePicture();

  expect(pictureRef.release).toHaveBeenCalledTimes(1);
});

test('a picture from a slightly rolled phone covers the preview unrotated', async () => {
  const { imageProps } = await takeAndRenderPicture(PORTRAIT_PICTURE, 20);

  expect(imageProps.contentFit).toBe('cover');
  expect(imageProps.style).toEqual({ width: 390, height: 844, transform: [{ rotate: '0deg' }] });
});

// A phone turned clockwise has the sky at the left edge of its locked portrait interface.
test.each([
  { rollDeg: 88, expectedRotation: '-90deg' },
  { rollDeg: -95, expectedRotation: '90deg' },
])(
  'under rotation lock, a picture taken at $rollDeg° of roll is rotated by $expectedRotation',
  async ({ rollDeg, expectedRotation }) => {
    const { imageProps } = await takeAndRenderPicture(LANDSCAPE_PICTURE, rollDeg);

    expect(imageProps.style).toEqual({
      width: 844,
      height: 390,
      transform: [{ rotate: expectedRotation }],
    });
  },
);

test('under rotation lock, only Android inverts the picture of an upside-down phone', async () => {
  const expectedRotation = Platform.OS === 'android' ? '180deg' : '0deg';

  const { imageProps } = await takeAndRenderPicture(PORTRAIT_PICTURE, 175);

  expect(imageProps.style.transform).toEqual([{ rotate: expectedRotation }]);
});

test('takePicture rejects after the preview has unmounted', async () => {
  const { camera } = renderPreview();
  screen.unmount();

  const result = camera.takePicture({ previewSize: PORTRAIT_PREVIEW, rollDeg: 0 });

  await expect(result).rejects.toThrow('unmounted');
});
