/** Stands in for expo-camera's `CameraView`, which needs a camera. */
import { useEffect, useImperativeHandle, useState } from 'react';

export const cameraView = { props: null, takePictureAsync: jest.fn() };

export function CameraView({ ref, ...props }) {
  const [instance] = useState({ takePictureAsync: cameraView.takePictureAsync });
  useImperativeHandle(ref, () => instance);
  useEffect(() => {
    cameraView.props = props;
  });
  return null;
}

export function createPicture(width = 1920, height = 2560) {
  return { width, height, release: jest.fn() };
}
