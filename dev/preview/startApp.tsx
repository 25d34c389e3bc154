import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createCameraFeed } from './cameraFeed';
import type { ControlValues } from './controls';
import { createPreviewServices, type PreviewServices } from './previewServices';
import { addReadFaults } from './readFaults';
import { seedPreviewStorage } from './seedPreviewStorage';

function applyControls(
  services: PreviewServices,
  controls: ControlValues,
): void {
  const isOnline = controls.network === 'online';
  services.network.setOnline(isOnline);
  services.billing.setMode(isOnline ? controls.billing : 'unreachable');
  services.cloudFiles.setMode(isOnline ? controls.cloud : 'offline');
  services.clock.setOffsetDays(Number(controls.clockOffset));
  services.failWrites(operation =>
    operation === 'setMany'
      ? controls.disk === 'full'
      : operation === 'copyToDocuments' && controls.disk !== 'available',
  );
}

/** Renders the real app on the preview's services. */
export async function startApp(
  container: HTMLElement,
  initialControls: ControlValues,
): Promise<void> {
  const services = await createPreviewServices(initialControls);
  await seedPreviewStorage(services, initialControls);

  let controls = initialControls;
  const cameraFeed = createCameraFeed(services, () => controls);
  window.setPreviewControls = changes => {
    controls = { ...controls, ...changes };
    applyControls(services, controls);
    cameraFeed.applyControls();
  };
  window.setPreviewControls({});
  window.playLiveMoves = cameraFeed.playLiveMoves;

  const keyValueStorage = addReadFaults(
    services.keyValueStorage,
    () => controls.reads,
  );
  createRoot(container).render(
    <App
      services={{ ...services, keyValueStorage, analyzer: cameraFeed.analyzer }}
    />,
  );
}
