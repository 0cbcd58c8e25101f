/** Kavli's mark, a K drawn as two transit lines that meet at an interchange, in a 100 by 100 box. */
export const BRAND_MARK = {
  size: 100,
  cornerRadius: 26,
  lineWidth: 10,
  stemPath: "M35 24V38M35 62V76",
  branchesPath: "M45.5 43L69 27M45.5 57L69 73",
  interchange: { cx: 35, cy: 50, r: 9.5, strokeWidth: 6 },
  terminals: [
    { cx: 69, cy: 27, r: 8 },
    { cx: 69, cy: 73, r: 8 }
  ]
};
