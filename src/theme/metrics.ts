import type {TextStyle} from 'react-native';

export const SPACE = {xs: 4, s: 8, m: 12, l: 16, xl: 24};

export const RADIUS = {control: 8, card: 12, pill: 999};

export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET = 44;

/** Text that cannot scroll away grows only this much, to leave the page room. */
export const PINNED_TEXT_SCALE = 1.4;

export const TYPE = {
  screenTitle: {fontSize: 24, fontWeight: 'bold'},
  heading: {fontSize: 20, fontWeight: '600'},
  title: {fontSize: 18, fontWeight: '600'},
  label: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  detail: {fontSize: 14, lineHeight: 19},
  caption: {fontSize: 12, fontWeight: '600'},
} satisfies Record<string, TextStyle>;
