/** Shapes are SVG paths that stand on the origin, about 270 high. */
export interface Landmark {
  name: string;
  kind: string;
  rule: string;
  saying: string;
  silhouette: string;
  lights: string;
}

const pine = (x: number, height: number) =>
  [0.12, 0.32, 0.5, 0.66]
    .map(from => {
      const half = height * 0.24 * (1.08 - from);
      return `M${x - half} ${-height * from}l${half} ${-height * 0.34}l${half} ${height * 0.34}Z`;
    })
    .join('') + `M${x - 5} 50V${-height * 0.2}h10V50Z`;

const arch = (x: number, y: number) => `M${x - 6} ${y}v-14a6 6 0 0 1 12 0v14Z`;

export const LANDMARKS: Landmark[] = [
  {
    name: 'Beacon',
    kind: 'Landmark · Light',
    rule: 'Every road in sight costs one less.',
    saying: 'Someone always climbs the stairs.',
    silhouette: `M-40 50L-21-175H-32V-187H-19V-225H-27L0-252V-268H2V-250L27-225H19
      V-187H32V-175H21L33-38L62-58L98-30H90V50Z`,
    lights: `M-13-220h26v28h-26ZM-22-212L-210-250V-170L-22-200ZM22-212L210-250V-170L22-200Z
      ${arch(0, -120)}${arch(0, -60)}${arch(62, -8)}`,
  },
  {
    name: 'Citadel',
    kind: 'Landmark · Stronghold',
    rule: 'Keep one extra card in your pack.',
    saying: 'Nine gates, and not one key.',
    silhouette: `M-105 50V-110H-112L-84-170L-56-110H-63V-70H-30V-180H-39L0-272L39-180
      H30V-85H58V-140H51L78-205L105-140H98V50Z`,
    lights: `${arch(0, -145)}${arch(0, -95)}${arch(-84, -72)}${arch(78, -102)}
      ${arch(-40, -25)}${arch(0, -25)}${arch(40, -25)}`,
  },
  {
    name: 'Drifter',
    kind: 'Vessel · Sky',
    rule: 'Cross one ridge without stopping.',
    saying: 'The wind has read every map.',
    silhouette: `M-16-130C-30-160-72-185-72-232A72 70 0 0 1 72-232C72-185 30-160 16-130
      L14-106V-86H-14V-106ZM-12-130L-10-106H10L12-130Z`,
    lights: `M0-298C-22-260-20-190 0-136C20-190 22-260 0-298ZM-22-294C-70-262-62-205-18-150
      C-44-205-48-255-22-294ZM22-294C70-262 62-205 18-150C44-205 48-255 22-294Z`,
  },
  {
    name: 'Pines',
    kind: 'Wilds · Forest',
    rule: 'You may make camp here for free.',
    saying: 'Older than the road beneath them.',
    silhouette: pine(-78, 180) + pine(0, 280) + pine(80, 215) + pine(132, 125),
    lights: '',
  },
  {
    name: 'Gate',
    kind: 'Relic · Passage',
    rule: 'Travel to any other gate in play.',
    saying: 'It opens on wherever you miss most.',
    silhouette: `M-100 50V-18H-84V-150A84 88 0 0 1-14-237L0-262L14-237A84 88 0 0 1 84-150
      V-18H100V50H54V-148A54 58 0 0 0-54-148V50Z`,
    lights: 'M0-165Q4-114 34-108Q4-102 0-50Q-4-102-34-108Q-4-114 0-165Z',
  },
];
