import type { FakeCamera } from '../camera.fake';
import type { ControlValues } from './controls';
import { renderScene, type SceneName } from './scenes';

/** Shows the chosen scene to the fake camera. Returns a function that applies new controls. */
export function createCameraFeed({
  store,
}: FakeCamera): (controls: ControlValues) => void {
  let chosenScene: SceneName | null = null;
  let renderedScene: SceneName | null = null;

  // Rendering is slow, so it waits until a screen opens the camera.
  function updateScene(): void {
    if (
      chosenScene !== null &&
      chosenScene !== renderedScene &&
      store.getState().activeViewCount > 0
    ) {
      renderedScene = chosenScene;
      store.setState({ scene: renderScene(chosenScene) });
    }
  }

  store.subscribe(updateScene);
  return ({ scene, camera }) => {
    chosenScene = scene;
    store.setState({
      permission: camera === 'denied' ? 'denied' : 'granted',
      failure:
        camera === 'noCamera' || camera === 'cameraError' ? camera : null,
    });
  };
}
