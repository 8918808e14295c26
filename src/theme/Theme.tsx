import {useMemo, type ReactNode} from 'react';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import {LIGHT, type Colors} from './colors';
import {RADIUS} from './metrics';
import {ColorsContext} from './useColors';

function paperTheme(colors: Colors): MD3Theme {
  const base = colors === LIGHT ? MD3LightTheme : MD3DarkTheme;
  return {
    ...base,
    roundness: RADIUS.control,
    colors: {
      ...base.colors,
      primary: colors.link,
      onPrimary: colors.surface,
      primaryContainer: colors.linkTint,
      secondaryContainer: colors.linkTint,
      onSecondaryContainer: colors.link,
      background: colors.surface,
      surface: colors.surface,
      surfaceVariant: colors.rule,
      onSurface: colors.text,
      onSurfaceVariant: colors.detail,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

/** Gives one set of colours to our components and to Paper's. */
export function Theme({
  colors,
  children,
}: {
  colors: Colors;
  children: ReactNode;
}) {
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </ColorsContext>
  );
}
