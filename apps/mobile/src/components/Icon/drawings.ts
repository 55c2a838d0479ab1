/** Paths on a 24-point grid. A `line` is stroked; a `solid` is filled as well. */
export interface Drawing {
  line?: string;
  solid?: string;
}

function circle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;
}

const ring = circle(12, 12, 9);
const star = 'M12 3.4l2.7 5.6 6.1.85-4.45 4.3 1.1 6.05L12 17.3l-5.45 2.9 1.1-6.05L3.2 9.85 9.3 9z';
const fifteen = 'M8.3 11l1.4-1v6.2M15.6 10h-2.7l-.3 2.6h1.3a1.8 1.8 0 0 1 0 3.6h-1.3';
const wifi = 'M2.8 9.2a13.6 13.6 0 0 1 18.4 0M5.9 12.7a9 9 0 0 1 12.2 0M9 16.1a4.4 4.4 0 0 1 6 0M12 19.5v.01';

export const drawings = {
  play: { solid: 'M8.2 5.4v13.2L19 12z' },
  pause: { solid: 'M7 5.5h2.6v13H7zM14.4 5.5H17v13h-2.6z' },
  stop: { solid: 'M7.5 7.5h9v9h-9z' },
  back15: { line: `M10 4.2h2A8.8 8.8 0 1 1 4.1 9.1M12 1.7L9.4 4.2 12 6.7${fifteen}` },
  forward15: { line: `M14 4.2h-2a8.8 8.8 0 1 0 7.9 4.9M12 1.7l2.6 2.5L12 6.7${fifteen}` },
  previous: { line: 'M6 6v12', solid: 'M18 6.6v10.8L9.8 12z' },
  next: { line: 'M18 6v12', solid: 'M6 6.6v10.8l8.2-5.4z' },
  playNext: { line: 'M13 7h7M4 13.5h16M4 19h16', solid: 'M4.5 4.6v4.8L8.5 7z' },
  heard: { line: `${ring}M8 12.4l2.8 2.8L16 9.4` },
  unheard: { line: ring, solid: circle(12, 12, 2.4) },
  search: { line: `${circle(10.8, 10.8, 6.6)}M15.7 15.7L20.2 20.2` },
  sort: { line: 'M8 19V5M4.2 8.8L8 5l3.8 3.8M16 5v14M12.2 15.2L16 19l3.8-3.8' },
  more: { solid: [5.5, 12, 18.5].map((x) => circle(x, 12, 0.9)).join('') },
  external: { line: 'M10.5 5.5h-4a2 2 0 0 0-2 2v10a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-4M14.5 4H20v5.5M20 4l-8.5 8.5' },
  share: { line: 'M12 14.5v-11M8.2 7.2L12 3.5l3.8 3.7M5 12v6.2a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V12' },
  contents: { line: 'M9 6.5h11M9 12h11M9 17.5h11M4.3 6.5h.4M4.3 12h.4M4.3 17.5h.4' },
  textSmaller: { line: 'M3.5 18l4-9.5 4 9.5M4.9 15h5.2M15.5 9h5' },
  textLarger: { line: 'M2 18L7.5 5 13 18M3.8 14h7.4M15.5 9h6M18.5 6v6' },
  star: { line: star },
  starFilled: { solid: star },
  download: { line: 'M12 4v11M7.5 10.8l4.5 4.5 4.5-4.5M5 19.5h14' },
  downloaded: { line: 'M6.5 10.3l3.8 3.9 7.2-8M5 19.5h14' },
  padlock: {
    line: 'M7 10.5h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2zM8.2 10.5V7.6a3.8 3.8 0 0 1 7.6 0v2.9M12 14.6v1.8',
  },
  tick: { line: 'M5 12.8l4.6 4.6L19 7' },
  moon: { line: 'M10.4 3.8a8.5 8.5 0 1 0 9.8 9.8 7 7 0 0 1-9.8-9.8z' },
  timer: { line: `${circle(12, 13.5, 7.5)}M12 9.8v3.9l2.3 1.5M9.6 2.8h4.8` },
  text: { line: 'M4.5 6h15M4.5 10h15M4.5 14h15M4.5 18h8.5' },
  waveform: { line: 'M4 10.5v3M8 7v10M12 4v16M16 8.5v7M20 10.5v3' },
  speed: { line: 'M5.2 19a9 9 0 1 1 13.6 0M12 13.3l4-4.3', solid: circle(12, 13.3, 0.9) },
  plus: { line: 'M12 5.2v13.6M5.2 12h13.6' },
  minus: { line: 'M5.2 12h13.6' },
  close: { line: 'M6.4 6.4l11.2 11.2M17.6 6.4L6.4 17.6' },
  chevronLeft: { line: 'M14.8 5.2L8 12l6.8 6.8' },
  chevronRight: { line: 'M9.2 5.2L16 12l-6.8 6.8' },
  settings: {
    line: `${circle(12, 12, 3)}M10.3 3h3.4l.5 2.5 2.35 1.35 2.4-.8 1.7 2.95-1.9 1.65v2.7l1.9 1.65-1.7 2.95-2.4-.8-2.35 1.35-.5 2.5h-3.4l-.5-2.5-2.35-1.35-2.4.8L3.35 15l1.9-1.65v-2.7L3.35 9l1.7-2.95 2.4.8L9.8 5.5z`,
  },
  trash: {
    line: 'M4.5 6.8h15M9.3 6.8V4h5.4v2.8M6.4 6.8l.8 11.8a1.8 1.8 0 0 0 1.8 1.6h6a1.8 1.8 0 0 0 1.8-1.6l.8-11.8M10.2 10.8v5.4M13.8 10.8v5.4',
  },
  paste: {
    line: 'M9 3.2h6v3.8H9zM9 5H7a1.8 1.8 0 0 0-1.8 1.8V19A1.8 1.8 0 0 0 7 20.8h10a1.8 1.8 0 0 0 1.8-1.8V6.8A1.8 1.8 0 0 0 17 5h-2M9 12h6M9 16h3.6',
  },
  link: {
    line: 'M9.4 14.6l5.2-5.2M11 6.8l1.7-1.7a4.4 4.4 0 0 1 6.2 6.2L17.2 13M13 17.2l-1.7 1.7a4.4 4.4 0 0 1-6.2-6.2L6.8 11',
  },
  retry: { line: 'M19.6 13.6a7.8 7.8 0 1 1-1.4-6.3l1.2 1.5M19.7 4.2V9h-4.8' },
  wifi: { line: wifi },
  offline: { line: `${wifi}M4.5 3.5l15 17` },
  alert: { line: `${ring}M12 7.6v5.2M12 16.3v.01` },
  info: { line: `${ring}M12 11.2v5.2M12 7.7v.01` },
  person: { line: `${circle(12, 8, 3.8)}M4.8 20.2c.7-3.5 3.4-5.2 7.2-5.2s6.5 1.7 7.2 5.2` },
  leave: { line: 'M10 4H6.5a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2H10M10 12h10M16 7.8l4.2 4.2-4.2 4.2' },
  shield: { line: 'M12 3.2l7.2 2.6v5.7c0 4.4-2.8 7.6-7.2 9.3-4.4-1.7-7.2-4.9-7.2-9.3V5.8z' },
  page: {
    line: 'M14 3.3H7.2a1.8 1.8 0 0 0-1.8 1.8v13.8a1.8 1.8 0 0 0 1.8 1.8h9.6a1.8 1.8 0 0 0 1.8-1.8V7.9zM14 3.3v4.6h4.6M9 12.6h6M9 16.4h4',
  },
  sparkle: {
    line: 'M12 3.2c.7 5.4 3.4 8.1 8.8 8.8-5.4.7-8.1 3.4-8.8 8.8-.7-5.4-3.4-8.1-8.8-8.8 5.4-.7 8.1-3.4 8.8-8.8z',
  },
} satisfies Record<string, Drawing>;

export type IconName = keyof typeof drawings;
