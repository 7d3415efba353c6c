import { screen, waitFor, within } from '@testing-library/react-native';

import { firePinch } from '../support/gestures';
import { launchPastGates } from '../support/launch-app';
import { expectAnchorAt, getAnchorPoint, launchLiveView, MOUNT_CANAAN } from '../support/live-view';
import { createTestPhone } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';

const LAYER_TEST_ID = /^(camera-\w+|terrain-background|skyline-overlay|label-overlay)$/;

/** Records what the captured view holds at the moment of each capture. */
async function createRecordingPhone() {
  const phone = await createTestPhone();
  const { captureView } = phone.shareService;
  const captures: { layerIds: string[]; canaanX: number }[] = [];
  phone.shareService.captureView = (viewRef) => {
    const capturedView = within(screen.getByTestId(viewRef.current?.props.testID as string));
    const layers = capturedView.getAllByTestId(LAYER_TEST_ID, { includeHiddenElements: true });
    const layerIds = layers.map((layer) => layer.props.testID as string);
    captures.push({ layerIds, canaanX: getAnchorPoint(MOUNT_CANAAN).x });
    return captureView(viewRef);
  };

  async function shareView(buttonName = 'Share') {
    await pressButton(buttonName);
    await waitFor(() => expect(phone.shareService.getSharedImageUris()).toHaveLength(1));
    return captures[0];
  }

  return { phone, shareView };
}

test('the share sheet opens with an image of the labels over the camera frame', async () => {
  const { phone, shareView } = await createRecordingPhone();
  await launchLiveView(phone, { enabledCategories: ['mountain'] });

  const capture = await shareView();

  expect(capture?.layerIds).toEqual(['camera-picture', 'skyline-overlay', 'label-overlay']);
  // 195 + 609.65 × tan(18.664° − 14°).
  expect(capture?.canaanX).toBeCloseTo(244.7, 0);
});

test('the camera frame is released after sharing', async () => {
  const { phone, shareView } = await createRecordingPhone();
  await launchLiveView(phone, { enabledCategories: ['mountain'] });

  await shareView();

  await waitFor(() => expect(phone.camera.getRetainedPictureCount()).toBe(0));
  expect(screen.queryByTestId('camera-picture')).toBeNull();
});

test('a frozen and magnified view is shared as it is, and stays frozen', async () => {
  const { phone, shareView } = await createRecordingPhone();
  await launchLiveView(phone, { enabledCategories: ['mountain'] });
  await pressButton('More');
  await pressControl('menuitem', 'Freeze');
  await screen.findByText('Picture frozen');
  await firePinch('zoom-pinch', 2);
  await expectAnchorAt(MOUNT_CANAAN, { x: 294.5 });

  const capture = await shareView();

  expect(capture?.layerIds).toContain('camera-picture');
  expect(capture?.canaanX).toBeCloseTo(294.5, 0);
  expect(screen.getByText('Picture frozen')).toBeOnTheScreen();
});

test('without the camera, the image holds the drawn terrain', async () => {
  const { phone, shareView } = await createRecordingPhone();
  phone.camera.setStartOutcome('failure');
  await launchLiveView(phone, { enabledCategories: ['mountain'] });

  const capture = await shareView();

  expect(capture?.layerIds).toEqual(['terrain-background', 'skyline-overlay', 'label-overlay']);
});

test('a failed picture is reported, and Try again shares the view', async () => {
  const { phone, shareView } = await createRecordingPhone();
  await launchLiveView(phone, { enabledCategories: ['mountain'] });
  phone.camera.setPictureOutcome('failure');
  await pressButton('Share');
  await screen.findByText('This view couldn’t be shared.');
  phone.camera.setPictureOutcome('success');

  const capture = await shareView('Try again');

  expect(capture?.layerIds).toContain('camera-picture');
});

test('a launch deletes the images that an earlier one left', async () => {
  const phone = await createTestPhone();
  const deleteLeftoverImages = jest.spyOn(phone.shareService, 'deleteLeftoverImages');

  await launchPastGates(phone);

  await waitFor(() => expect(deleteLeftoverImages).toHaveBeenCalledTimes(1));
});
