import { hash } from "node:crypto";

/** Sky top, sky bottom, sun, then three ridges from far to near, and the truck. */
const MOODS: Record<string, string[]> = {
  dusk: ["#2b2350", "#f08a4b", "#ffd98a", "#9a5468", "#5d3a5a", "#2c2138", "#e9e4da"],
  dawn: ["#7fb2d6", "#ffe0b0", "#fff6dc", "#b9a3ad", "#7f8aa0", "#46566b", "#b8402e"],
  night: ["#070d1f", "#22406b", "#f2f0e4", "#1d3354", "#14243d", "#0b1524", "#7f8b9b"],
  desert: ["#58a6c9", "#fbe3b3", "#fffbea", "#e3a772", "#c47b47", "#8c4f2c", "#f4f1ea"],
  forest: ["#a9d3cf", "#eef3d8", "#ffffff", "#86b39a", "#4d8468", "#24493a", "#e0a030"],
  winter: ["#8fa9c4", "#e9f0f6", "#ffffff", "#c3d2e2", "#9db2c9", "#eef3f8", "#9c2f26"],
  storm: ["#2f3a45", "#8d9aa3", "#b9c2c7", "#66747f", "#48555f", "#27313a", "#3f7fb5"],
};

function drawTruck(paint: string, openBy: number): string {
  const wheel = (x: number): string =>
    `<circle cx="${x}" cy="78" r="25" fill="#111"/><circle cx="${x}" cy="82" r="20" fill="#1d1d1f"/><circle cx="${x}" cy="82" r="10" fill="#9a9ea5"/>`;
  return `<ellipse cx="135" cy="102" rx="150" ry="6" opacity=".3"/>
    <path d="M0 36H104V6q0-6 8-6h58q7 0 12 6l25 28 52 7q11 2 11 13v26H0z" fill="${paint}"/>
    <path d="M0 66h270v14H0z" opacity=".2"/>
    <path d="M113 8h30v25h-30zM149 8h21q3 0 5 3l20 22h-46z" fill="#1a2029"/>
    <path d="M104 36v40M146 36v40" stroke="#000" opacity=".25"/>
    <rect x="${openBy}" y="30" width="${103 - openBy}" height="7" rx="2" fill="#141414"/>
    <circle cx="${openBy + 2}" cy="33" r="9" fill="#ff3b2f" opacity=".35"/><circle cx="${openBy + 2}" cy="33" r="3" fill="#ff3b2f"/>
    <path d="M0 42h6v16H0z" fill="#8f1f18"/><path d="M257 47h12v9h-12z" fill="#fff3c9"/>
    <path d="M-5 72h14v9H-5zM260 70h15v11h-15z" fill="#2a2b2e"/>${wheel(56)}${wheel(220)}`;
}

/** A pickup in a landscape. The name picks the mood, as in "dusk-3", and seeds everything else. */
export function drawPicture(name: string): string {
  const [top, bottom, sun, far, middle, near, paint = "#ddd"] = MOODS[name.split("-")[0] ?? ""] ?? [];
  const dice = [...hash("sha512", name, "buffer")];
  const roll = (from: number, to: number): number =>
    Math.round(from + ((dice.pop() ?? 0) / 255) * (to - from));
  const ridge = (fill: string | undefined, high: number, low: number): string => {
    const peaks = Array.from({ length: 9 }, (_, step) => `${step * 100} ${roll(high, low)}`);
    return `<path d="M0 450L${peaks.join("L")}L800 450z" fill="${fill}"/>`;
  };

  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="450" viewBox="0 0 800 450">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".65" stop-color="${bottom}"/></linearGradient>
    <path d="M0 0h800v450H0z" fill="url(#sky)"/>
    <circle cx="${roll(200, 600)}" cy="${roll(80, 150)}" r="${roll(30, 56)}" fill="${sun}"/>
    ${ridge(far, 130, 250)}${ridge(middle, 230, 310)}${ridge(near, 335, 360)}
    <g transform="translate(${roll(205, 235)} 255) scale(1.35)">${drawTruck(paint, roll(0, 50))}</g>
  </svg>`;
}
