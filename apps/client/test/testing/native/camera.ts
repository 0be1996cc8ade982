export const camera = { isAllowed: true };

const permission = async () => ({
  granted: camera.isAllowed,
  status: camera.isAllowed ? 'granted' : 'denied',
});

export const ExpoCamera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
};
