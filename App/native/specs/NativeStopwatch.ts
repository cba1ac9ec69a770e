import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen turns this into what StopwatchModule.kt and StopwatchModule.mm implement. */
export interface Spec extends TurboModule {
  /** Milliseconds since the phone was switched on, sleep included. */
  sinceBoot(): number;
  /** New each time that the phone is switched on. Empty if the system will not say. */
  bootId(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StowshotStopwatch');
