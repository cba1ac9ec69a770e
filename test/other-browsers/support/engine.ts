import type { Capabilities, WebDriver } from 'selenium-webdriver';

/** Thrown away after each test. */
export interface Folders {
  home: string;
  downloads: string;
}

/** All that Firefox and WebKit do differently. */
export interface Engine {
  driverCommand: string[];
  capabilities: Capabilities;
  /** Once, before the first page. */
  prepare(driver: WebDriver): Promise<unknown>;
  afterPageLoad?(driver: WebDriver): Promise<unknown>;
  /** The uncaught errors and the console's errors of every page so far. */
  faults(driver: WebDriver): Promise<string[]>;
  /** For a browser that asks where to save a file. Fails until it has asked. */
  acceptDownload?(): Promise<unknown>;
}
