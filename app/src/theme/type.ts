import bold from 'pretendard-std/dist/public/static/PretendardStd-Bold.otf';
import medium from 'pretendard-std/dist/public/static/PretendardStd-Medium.otf';
import regular from 'pretendard-std/dist/public/static/PretendardStd-Regular.otf';
import semibold from 'pretendard-std/dist/public/static/PretendardStd-SemiBold.otf';

/** A family for each weight, since Android does not pick a loaded font by `fontWeight`. */
export const fontFiles = {
  PretendardRegular: regular,
  PretendardMedium: medium,
  PretendardSemiBold: semibold,
  PretendardBold: bold,
};

const face = (fontFamily: keyof typeof fontFiles, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  figure: face('PretendardBold', 56, 64),
  display: face('PretendardBold', 28, 36),
  title: face('PretendardBold', 22, 30),
  heading: face('PretendardSemiBold', 18, 26),
  button: face('PretendardSemiBold', 16, 22),
  strong: face('PretendardSemiBold', 15, 22),
  body: face('PretendardRegular', 15, 22),
  label: face('PretendardSemiBold', 13, 18),
  caption: face('PretendardRegular', 13, 18),
  tiny: face('PretendardMedium', 11, 14),
};

export type TypeVariant = keyof typeof typeScale;
