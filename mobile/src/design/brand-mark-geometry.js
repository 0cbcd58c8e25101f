/** Kavli's mark, a K drawn as transit lines that meet at an interchange, in a square of `size`. */
export const BRAND_MARK = {
  size: 100,
  cornerRadius: 26,
  lineWidth: 10,
  stemPath: "M34 24V37M34 63V76",
  branchesPath: "M44 41L56 29Q61 24 68 24H73M44 59L56 71Q61 76 68 76H73",
  interchange: { cx: 34, cy: 50, r: 10.5, strokeWidth: 7 }
};
