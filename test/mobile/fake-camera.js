/** Stands in for expo-camera. `cameraPermission` holds the answers of the operating system. */
import { createPermissionHook } from "expo";
import { View } from "react-native";

export const cameraPermission = { getMethod: jest.fn(), requestMethod: jest.fn() };

export const useCameraPermissions = createPermissionHook(cameraPermission);

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}
