export const LIGHT = {
  page: '#f5f5f5',
  surface: '#ffffff',
  rule: '#e0e0e0',
  outline: '#8a8a8a',
  text: '#333333',
  detail: '#666666',
  /** For icons, tracks and outlines. Too light to carry small text. */
  accent: '#2196F3',
  /** Behind `onFill` text. */
  fill: '#1976D2',
  dangerFill: '#D32F2F',
  onFill: '#ffffff',
  link: '#1565C0',
  linkTint: '#E3F2FD',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#8A4B00',
  warningTint: '#FFF3E0',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  shadow: 'rgba(0, 0, 0, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  ...LIGHT,
  page: '#121212',
  surface: '#1e1e1e',
  rule: '#363636',
  text: '#f0f0f0',
  detail: '#b0b0b0',
  link: '#90CAF9',
  linkTint: '#15304a',
  success: '#81C784',
  successTint: '#18301b',
  warning: '#FFCC80',
  warningTint: '#3a2a10',
  danger: '#EF9A9A',
  dangerTint: '#3f1a1a',
  shadow: 'rgba(0, 0, 0, 0.4)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** Camera screens are black in both themes. */
export const CAMERA: Colors = {...DARK, page: '#000000', text: '#ffffff'};

/** Drawn over a photo or the live view. */
export const OVERLAY = {
  line: 'rgba(255, 255, 255, 0.6)',
  solid: '#ffffff',
  shade: 'rgba(0, 0, 0, 0.55)',
  plate: 'rgba(0, 0, 0, 0.8)',
  front: '#2196F3',
  back: '#4CAF50',
  trouble: '#F44336',
  slip: '#FF9800',
};
