import type { Container } from './schema.ts';

export const CONTAINER_NAMES: Record<Container, string> = {
  airless: 'Airless pump',
  pump: 'Pump bottle',
  tube: 'Tube',
  dropper: 'Dropper bottle',
  bottle: 'Bottle',
  jar: 'Jar',
  spray: 'Spray',
  stick: 'Stick',
  sachet: 'Sachet',
};
