import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock: () => () => void;
}

export const deviceKeepAwake: KeepAwake = {
  acquireLock: () => {
    const tag = uniqueId('clearhop-');
    // Android rejects both calls when the activity is destroyed, which leaves no screen to keep on.
    activateKeepAwakeAsync(tag).catch(noop);
    return () => {
      deactivateKeepAwake(tag).catch(noop);
    };
  },
};
