import {mergeConfig} from 'vite';
import appConfig from '../../../vite.config.mts';

export default mergeConfig(appConfig, {
  build: {outDir: '../build/test-release'},
});
