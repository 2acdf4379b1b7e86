import { type Distortion, fromSharp, relight, toSharp } from './picture.ts';

const WHITE = 255;

export const lightOnDark: Distortion = (picture) => relight(picture, (value) => WHITE - value);

/** An upright streak of light, with shade towards the sides. */
export const glare: Distortion = (picture, between) => {
  const [place, breadth, strength] = [between(0.3, 0.7), between(0.04, 0.1), between(0.6, 0.8)];
  return relight(picture, (value, x) => {
    const shaded = value * (1 - 0.7 * Math.abs(x - place));
    return shaded + (WHITE - shaded) * strength * Math.exp(-(((x - place) / breadth) ** 2));
  });
};

export const blur: Distortion = (picture, between) =>
  fromSharp(toSharp(picture).blur(between(1, 1.8)));

export const noise: Distortion = (picture, between) => {
  const amount = between(15, 30);
  return relight(picture, (value) => value + between(-amount, amount));
};
