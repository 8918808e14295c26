import {mergeConfig} from 'vite';
import demoConfig from '../../../dev/vite.config.mts';

export default mergeConfig(demoConfig, {build: {outDir: '../build/test-demo'}});
