import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type {
  Camera,
  CameraFailure,
  CameraPermission,
  CameraViewProps,
} from '../src/services/camera';
import { STORED_PHOTO_SIZE, type ImageCodec } from '../src/services/images';
import type { RgbaImage } from '../src/types/image';

export interface FakeCameraState {
  /** What the camera sees. */
  scene: RgbaImage | null;
  /** When set, each frame of `output="frames"` comes from here and becomes the scene. */
  renderFrame: (() => Promise<RgbaImage>) | null;
  /** The output of the view that last took the camera. */
  output: CameraViewProps['output'];
  permission: CameraPermission;
  failure: CameraFailure | null;
  /** How many views hold the camera. */
  activeViewCount: number;
  hasOpenedSystemSettings: boolean;
}

export interface FakeCamera extends Camera {
  store: StoreApi<FakeCameraState>;
}

export function createFakeCamera(imageCodec: ImageCodec): FakeCamera {
  const store = createStore<FakeCameraState>(() => ({
    scene: null,
    renderFrame: null,
    output: 'photo',
    permission: 'granted',
    failure: null,
    activeViewCount: 0,
    hasOpenedSystemSettings: false,
  }));

  function readScene(): RgbaImage {
    const { scene, failure } = store.getState();
    if (scene === null || failure !== null) {
      throw new Error(`fake camera has no frame; failure is ${failure}`);
    }
    return scene;
  }

  async function readFrame(): Promise<RgbaImage> {
    const { renderFrame } = store.getState();
    if (renderFrame !== null) {
      store.setState({ scene: await renderFrame() });
    }
    return readScene();
  }

  function changeActiveViewCount(change: number): void {
    store.setState(state => ({
      activeViewCount: state.activeViewCount + change,
    }));
  }

  function FakeCameraView({
    ref,
    output,
    isActive,
    style,
    onReady,
    onFailure,
  }: CameraViewProps): ReactElement {
    const scene = useStore(store, state => state.scene);
    const failure = useStore(store, state => state.failure);
    const [previewUri, setPreviewUri] = useState<string | null>(null);
    const reportStatus = useEffectEvent(
      (currentFailure: CameraFailure | null) =>
        currentFailure === null
          ? onReady({ hasTorch: true })
          : onFailure(currentFailure),
    );

    useImperativeHandle(ref, () => ({
      readFrame,
      async takePhoto() {
        const image = readScene();
        return {
          image,
          uri: await imageCodec.encodeJpeg(image, STORED_PHOTO_SIZE),
        };
      },
    }));

    useEffect(() => {
      if (isActive) {
        store.setState({ output });
        changeActiveViewCount(1);
        reportStatus(failure);
        return () => changeActiveViewCount(-1);
      }
    }, [isActive, failure, output]);

    useEffect(() => {
      if (isActive && scene !== null) {
        imageCodec.encodeJpeg(scene, STORED_PHOTO_SIZE).then(setPreviewUri);
      }
    }, [isActive, scene]);

    return (
      <View style={style} aria-hidden>
        {previewUri !== null && (
          <Image
            source={{ uri: previewUri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    );
  }

  return {
    store,
    View: FakeCameraView,
    getPermission: () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: 'granted' });
      }
      return store.getState().permission;
    },
    openSystemSettings: async () =>
      store.setState({ hasOpenedSystemSettings: true }),
  };
}
