// The first half of `npm start`.
import {buildIfNeeded, installIfNeeded} from './readiness.js';

await installIfNeeded();
await buildIfNeeded();
