import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen turns this into what BackgroundModule.kt and BackgroundModule.mm implement. */
export interface Spec extends TurboModule {
  /** Starts Android's foreground service or changes its notice, or asks iOS for background time. Rejects if refused. */
  keepRunning(notice: string): Promise<void>;
  letSleep(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StowshotBackground');
