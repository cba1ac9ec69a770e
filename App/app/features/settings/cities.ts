// A file of its own, so that the website's build gives these 1.4 MB a name that App/vite/offline.mts can leave out.
export { cityMapping } from 'city-timezones';

// By zone, from dev/list-ports.ts.
export { default as ports } from './ports.json';
