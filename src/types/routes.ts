import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  NewSession: undefined;
  SessionDetails: {sessionId: string};
  /** For a session, to edit a saved calibration, or with neither to add one. */
  Calibration: {sessionId?: string; calibrationId?: string};
  /** On a stored photo and onward from it, or else on a test shot. */
  CropSetup: {sessionId: string; fromCaptureId?: string};
  /** With a slot, takes one shot for it. */
  Capture: {sessionId: string; slotId?: string};
  Preview: {sessionId: string; needsLook?: boolean};
  Photo: {sessionId: string; slotId: string; needsLook?: boolean};
  Corners: {sessionId: string; captureId: string};
  Style: {sessionId?: string; presetId?: string};
  Results: {sessionId: string};
  Settings: undefined;
};

export type Navigation = Pick<
  NativeStackNavigationProp<Routes>,
  'navigate' | 'reset' | 'popTo' | 'goBack' | 'getState'
>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
