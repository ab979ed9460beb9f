import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';

// @gluestack-ui/toast and nativewind import React Native's deprecated SafeAreaView.
failOnConsole({
  silenceMessage: (message) => message.startsWith('SafeAreaView has been deprecated'),
});

// Fake time: long enough for a debounce and the request that follows it.
configure({ asyncUtilTimeout: 3000 });
