/** The sample posts' pictures: small flat landscapes, drawn as SVG. Their colours belong to them, not to the theme. */
type Light = Record<"sky" | "glow" | "sun" | "far" | "near" | "trees" | "ground", string>;

const day: Light = {
  sky: "#8EC5F2",
  glow: "#E8F4FB",
  sun: "#FFF6D6",
  far: "#8FB5C4",
  near: "#5E9484",
  trees: "#24594A",
  ground: "#3F7A55",
};
const dusk: Light = {
  sky: "#4B4A8F",
  glow: "#F7B588",
  sun: "#FFE3B0",
  far: "#9A7398",
  near: "#5D5380",
  trees: "#27284B",
  ground: "#363760",
};
const frost: Light = {
  sky: "#A9C4E4",
  glow: "#FBE9DF",
  sun: "#FFFFFF",
  far: "#B8C8E0",
  near: "#DCE6F3",
  trees: "#3D5C73",
  ground: "#F6F9FD",
};
const night: Light = {
  sky: "#0C1633",
  glow: "#25507A",
  sun: "#E8EEF8",
  far: "#1E3C5E",
  near: "#162D49",
  trees: "#081422",
  ground: "#0E2034",
};

const spruce = (x: number, y: number, size: number) =>
  `<path transform="translate(${x} ${y}) scale(${size})" d="M0-60l14 22H8l13 20h-8L27 4H3v9h-6V4h-24l14-22h-8l13-20h-6z"/>`;

const subjects = {
  lake: ({ glow, sun }: Light) =>
    `<path d="M0 272h600v78H0z" fill="${glow}" opacity=".75"/><path d="M385 285h90M400 300h60M416 315h28" stroke="${sun}" stroke-width="5" stroke-linecap="round"/>`,
  trail: ({ glow }: Light) =>
    `<path d="M210 400c30-50 150-60 100-90-20-14 10-24 36-30-10 12-10 18 6 28 50 36-10 56-2 92z" fill="${glow}" opacity=".6"/>`,
  boulder: ({ trees }: Light) =>
    `<path d="M215 350l20-90 62-34 8 124zM314 350l-4-120 60 22 30 98z" fill="#8B929C"/><path d="M235 260l62-34 2 26-50 22z" fill="${trees}" opacity=".5"/>`,
  box: () =>
    `<rect x="240" y="278" width="130" height="72" rx="8" fill="#6B7A3A"/><rect x="233" y="266" width="144" height="22" rx="6" fill="#55622B"/><rect x="278" y="302" width="54" height="30" rx="3" fill="#F4E9C6"/><path d="M287 312h36m-36 10h24" stroke="#55622B" stroke-width="3"/>`,
  sign: () =>
    `<path d="M296 215h10v140h-10z" fill="#6B4A2F"/><path d="M256 226h90l18 16-18 16h-90zM346 268h-90l-18 16 18 16h90z" fill="#D9A55B"/>`,
};

function landscape(light: Light, subject: keyof typeof subjects) {
  const { sky, glow, sun, far, near, trees, ground } = light;
  const forest = [
    spruce(45, 335, 2.4),
    spruce(115, 345, 1.5),
    spruce(500, 350, 1.3),
    spruce(562, 340, 2),
  ].join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 600 400"><linearGradient id="s" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset=".65" stop-color="${glow}"/></linearGradient><path d="M0 0h600v400H0z" fill="url(#s)"/><circle cx="430" cy="135" r="32" fill="${sun}"/><path d="M0 220q110-80 240-20t360-10v210H0z" fill="${far}"/><path d="M0 250q170-40 320 5t280-15v160H0z" fill="${near}"/><path d="M0 335q300 30 600 0v65H0z" fill="${ground}"/>${subjects[subject](light)}<g fill="${trees}">${forest}</g></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const samplePictures = {
  sign: landscape(day, "sign"),
  trail: landscape(day, "trail"),
  boulder: landscape(day, "boulder"),
  box: landscape(day, "box"),
  lake: landscape(dusk, "lake"),
  nightTrail: landscape(night, "trail"),
  winter: landscape(frost, "sign"),
};
