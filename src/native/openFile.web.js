// A browser hands a file to the computer by downloading it.
import {shareFiles} from './share';

export const openFile = file => shareFiles([file]);
