import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';

import { MID_2027 } from '@/test/fixtures/clock';

// @gluestack-ui/toast and nativewind import React Native's deprecated SafeAreaView.
failOnConsole({
  silenceMessage: (message) => message.startsWith('SafeAreaView has been deprecated'),
});

// Fake time: long enough for a debounce and the request that follows it.
configure({ asyncUtilTimeout: 3000 });

// A fixed date, because magvar logs a warning from 2030, when its model expires.
beforeEach(() => jest.useFakeTimers({ now: MID_2027 }));
