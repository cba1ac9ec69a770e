import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen turns this into what DiskModule.kt and DiskModule.mm implement. It requires this name, and the file's. */
export interface Spec extends TurboModule {
  /** Resolves once a file's bytes, or the names in a folder, would outlive a loss of power. */
  flush(path: string): Promise<void>;
  /** iOS keeps small downloads inside its cache's index, which only the system can empty. */
  emptyUrlCache(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StowshotDisk');
