import {Mutex} from 'async-mutex';
import {useEffect, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {StoredImage} from '../../components/pictures/StoredImage';
import {useTemporaryFile} from '../../components/pictures/useTemporaryFile';
import type {ImagePlan} from '../../rules/recipes';
import {drawStyleSample} from '../../services/images/onScreen';
import {SPACE} from '../../theme/metrics';
import {themed} from '../../theme/useColors';
import {drawableStyle, type TypedStyle} from './styleForm';

/** One of the seller's own cards, redrawn as the form changes. */
export function StyleSample({plan}: {plan: ImagePlan}) {
  const styles = useStyles();
  const {getValues, subscribe} = useFormContext<TypedStyle>();
  const [path, setPath] = useState<string>();
  useTemporaryFile(path);

  useEffect(() => {
    const stopper = new AbortController();
    const drawing = new Mutex();
    const draw = async () => {
      const style = await drawableStyle(getValues());
      const drawn =
        style && (await drawStyleSample(plan, style, stopper.signal));
      setPath(last => drawn ?? last);
    };
    const redraw = () => {
      // Only the latest change waits. After a failure the last picture stays.
      drawing.cancel();
      drawing.runExclusive(draw).catch(() => {});
    };
    redraw();
    const unsubscribe = subscribe({
      formState: {values: true},
      callback: redraw,
    });
    return () => {
      unsubscribe();
      stopper.abort();
    };
  }, [plan, getValues, subscribe]);

  return (
    <View style={styles.stage}>
      {path ? (
        <StoredImage
          path={path}
          alt="A card in this style"
          style={styles.picture}
        />
      ) : null}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    // A share of what the keyboard leaves, so the fields always keep the rest.
    stage: {height: '36%', padding: SPACE.m, backgroundColor: colors.rule},
    picture: {flex: 1},
  }),
);
