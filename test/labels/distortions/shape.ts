import {
  type Between,
  type Distortion,
  fromSharp,
  type Picture,
  toSharp,
  warp,
} from './picture.ts';

const eitherWay = (between: Between) => Math.sign(between(-1, 1));

/** Wraps a label round a bottle that is seen a little from above or below. */
export const cylinder: Distortion = (picture, between) => {
  const halfAngle = between(0.85, 1.2);
  const radius = picture.width / 2 / halfAngle;
  const sag = eitherWay(between) * between(0.1, 0.3) * radius;
  const size = { width: 2.2 * radius, height: picture.height + 2 * Math.abs(sag) };
  return warp(picture, size, (x, y) => {
    const angle = Math.asin((x - size.width / 2) / radius);
    return [picture.width / 2 + angle * radius, y - Math.abs(sag) + sag * (1 - Math.cos(angle))];
  });
};

/** Turns a label, and makes one side look further off by the share `keystone`. */
function inPerspective(picture: Picture, angle: number, keystone: number): Picture {
  const { width, height } = picture;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const room = 1 + Math.abs(keystone);
  const size = {
    width: room * (width * Math.abs(cos) + height * Math.abs(sin)),
    height: room * (width * Math.abs(sin) + height * Math.abs(cos)),
  };
  return warp(picture, size, (x, y) => {
    const across = (x - size.width / 2) * cos + (y - size.height / 2) * sin;
    const down = (y - size.height / 2) * cos - (x - size.width / 2) * sin;
    const nearness = 1 + (keystone * across) / width;
    return [width / 2 + across / nearness, height / 2 + down / nearness];
  });
}

export const tilt: Distortion = (picture, between) =>
  inPerspective(picture, eitherWay(between) * between(0.05, 0.25), between(-0.25, 0.25));

export const turn: Distortion = (picture, between) =>
  inPerspective(picture, between(0.25, 1.75) * Math.PI, 0);

export const narrow: Distortion = (picture, between) => {
  const width = Math.round(picture.width * between(0.5, 0.65));
  return fromSharp(toSharp(picture).resize(width, picture.height, { fit: 'fill' }));
};

/** Bends a label's lines into circles. It suits a wide label of few lines. */
export const roundLid: Distortion = (picture, between) => {
  const sweep = between(1.5, 1.9) * Math.PI;
  const start = between(0, 2 * Math.PI);
  const radius = Math.max(picture.width / sweep + picture.height / 2, 1.2 * picture.height);
  return warp(picture, { width: 2 * radius, height: 2 * radius }, (x, y) => {
    const angle = (Math.atan2(y - radius, x - radius) + Math.PI + start) % (2 * Math.PI);
    return [(angle / sweep) * picture.width, radius - Math.hypot(x - radius, y - radius)];
  });
};
