import {startApp} from './src';
import {createAndroidServices} from './src/native/services';

startApp(createAndroidServices());
