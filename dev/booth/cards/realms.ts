/** A card's colours, and the first half of its name and rules. */
export interface Realm {
  name: string;
  frame: string;
  /** From overhead down to the horizon. */
  sky: string[];
  sun: string;
  /** From the farthest ridge to the nearest. */
  ridges: string[];
  isNight: boolean;
  rule: string;
}

export const REALMS: Realm[] = [
  {
    name: 'Emberfall',
    frame: '#b5482c',
    sky: ['#d9534a', '#f59a55', '#ffe0a0'],
    sun: '#fff6d8',
    ridges: ['#e08560', '#b85548', '#7a3340', '#371c2c'],
    isNight: false,
    rule: 'When you arrive, gain two embers.',
  },
  {
    name: 'Moonwater',
    frame: '#27477d',
    sky: ['#0a1233', '#1b3468', '#4f7fb0'],
    sun: '#f1f4ff',
    ridges: ['#41699c', '#2c4c7c', '#1a3057', '#0a152d'],
    isNight: true,
    rule: 'At nightfall, draw a card.',
  },
  {
    name: 'Fernhollow',
    frame: '#3f7d55',
    sky: ['#7cc4c0', '#cfe8cb', '#fbf5cf'],
    sun: '#fffdf0',
    ridges: ['#9cc7a3', '#62a07e', '#336f5b', '#143a35'],
    isNight: false,
    rule: 'Travellers resting here heal one.',
  },
  {
    name: 'Duskmere',
    frame: '#54427c',
    sky: ['#1c1640', '#55407a', '#ee9a80'],
    sun: '#ffe6c4',
    ridges: ['#96648a', '#664873', '#3d2e56', '#19142e'],
    isNight: true,
    rule: 'Rivals cannot follow you this turn.',
  },
  {
    name: 'Goldwaste',
    frame: '#c8932f',
    sky: ['#3f9fb0', '#a9d6c8', '#ffedb8'],
    sun: '#fffbe8',
    ridges: ['#f0c983', '#dfa057', '#b56a38', '#5c301f'],
    isNight: false,
    rule: 'Spend one water to move twice.',
  },
  {
    name: 'Starmoor',
    frame: '#1c6466',
    sky: ['#04161f', '#0c4048', '#4fb596'],
    sun: '#e6fff2',
    ridges: ['#358a7c', '#216560', '#124244', '#061d23'],
    isNight: true,
    rule: 'Look at the top card of the map.',
  },
  {
    name: 'Frostreach',
    frame: '#7ba3c2',
    sky: ['#8fb8de', '#d4e4f2', '#ffeadf'],
    sun: '#ffffff',
    ridges: ['#c3d5ea', '#93b1d3', '#5c7fab', '#243a5e'],
    isNight: false,
    rule: 'Freeze one road until your next turn.',
  },
];
