import type { Analyzer } from '../../src/services/analyzer';
import type { ControlValues } from './controls';
import { createLiveCamera } from './liveCamera';
import type { PreviewServices } from './previewServices';
import { renderScene, type SceneName } from './scenes';

interface CameraFeed {
  /** The app's analyzer; each live frame that it receives advances the game. */
  analyzer: Analyzer;
  applyControls(): void;
  playLiveMoves(moveOffset: number): void;
}

/** Shows the fake camera the chosen scene for photos, and a game in play for frames. */
export function createCameraFeed(
  { analyzer, camera: { store }, keyValueStorage }: PreviewServices,
  getControls: () => ControlValues,
): CameraFeed {
  const liveCamera = createLiveCamera(keyValueStorage, getControls);
  let renderedScene: SceneName | null = null;

  // Rendering is slow, so it waits until a screen opens the camera.
  function updatePhotoScene(): void {
    const { activeViewCount, output } = store.getState();
    const { scene } = getControls();
    if (output === 'frames') {
      renderedScene = null;
    } else if (activeViewCount > 0 && scene !== renderedScene) {
      renderedScene = scene;
      store.setState({ scene: renderScene(scene) });
    }
  }

  store.setState({ renderFrame: liveCamera.renderFrame });
  store.subscribe(updatePhotoScene);

  return {
    analyzer: {
      runTask(name, input) {
        if (name === 'analyzeLiveFrame') {
          liveCamera.advanceFrame();
        }
        return analyzer.runTask(name, input);
      },
    },
    applyControls() {
      const { camera } = getControls();
      store.setState({
        permission: camera === 'denied' ? 'denied' : 'granted',
        failure:
          camera === 'noCamera' || camera === 'cameraError' ? camera : null,
      });
    },
    playLiveMoves: liveCamera.playMoves,
  };
}
