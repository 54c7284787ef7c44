import { pointRadial } from "d3-shape";
import { memoizeByValue } from "../../utils/memoize";
import { INKS } from "../theme/inks";

export const BLOT_VIEW_BOX = "-50 -50 100 100";

/** A smooth closed curve through the midpoints between `points`, each of which is an angle and a radius. */
const drawOutline = (points: [number, number][]): string => {
  const corners = points.map(([angle, radius]) => pointRadial(angle, radius).map(Math.round));
  const midpoints = corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length];
    return `${(x + nextX) / 2},${(y + nextY) / 2}`;
  });
  return `M${midpoints[midpoints.length - 1]}${corners.map((corner, index) => `Q${corner} ${midpoints[index]}`).join("")}`;
};

/** A shape and an ink that depend on nothing but the hexadecimal digits of `id`. */
export const generateBlot = memoizeByValue((id: string) => {
  const digits = Array.from(id.replaceAll("-", ""), (digit) => parseInt(digit, 16)).reverse();
  const getFraction = (index: number) => digits[index % digits.length] / 15;
  const lobeCount = 5 + (digits[1] % 4);
  const lobeAngle = (2 * Math.PI) / lobeCount;

  const outline: [number, number][] = [];
  const droplets: string[] = [];
  for (let lobe = 0; lobe < lobeCount; lobe++) {
    const angle = (lobe + getFraction(2) + 0.2 * getFraction(3 + lobe)) * lobeAngle;
    const reach = 32 + 18 * getFraction(11 + lobe);
    const neck = 17 + 9 * getFraction(20 + lobe);
    outline.push(
      [angle - 0.22 * lobeAngle, reach],
      [angle + 0.22 * lobeAngle, reach],
      [angle + 0.3 * lobeAngle, neck],
      [angle + 0.7 * lobeAngle, neck],
    );
    if (neck > 20) continue;
    const [x, y] = pointRadial(angle + lobeAngle / 2, 43).map(Math.round);
    droplets.push(`M${x - 4},${y}a4,4 0 1 0 8,0a4,4 0 1 0 -8,0`);
  }
  return { path: drawOutline(outline) + droplets.join(""), ink: INKS[digits[0] % INKS.length] };
});
