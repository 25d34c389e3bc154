interface NativeResource {
  dispose(): void;
}

/** Registers `resource` for disposal at the end of the scope, and returns it. */
export type TrackResource = <Resource extends NativeResource>(
  resource: Resource,
) => Resource;

/**
 * Runs `operation`, then frees every tracked image, the source last. None is
 * freed earlier, because on Android a result can share its source's bitmap.
 */
export async function runInImageScope<Result>(
  operation: (trackResource: TrackResource) => Promise<Result>,
): Promise<Result> {
  const resources: NativeResource[] = [];
  try {
    return await operation(resource => {
      resources.unshift(resource);
      return resource;
    });
  } finally {
    resources.forEach(resource => resource.dispose());
  }
}
